const NOTICE_AFTER_MS = 1_000;

/** A browser lets one tab at a time open SQLite's files. A second one says so, and waits its turn. */
export function inOneTabOnly(start: () => void): void {
  const notice = Object.assign(document.createElement('dialog'), {
    open: true,
    textContent:
      'L’application est déjà ouverte dans un autre onglet. Fermez-le pour continuer ici.',
  });
  const timer = setTimeout(() => document.body.append(notice), NOTICE_AFTER_MS);

  void navigator.locks.request('app', () => {
    clearTimeout(timer);
    notice.remove();
    start();
    return new Promise(() => {});
  });
}
