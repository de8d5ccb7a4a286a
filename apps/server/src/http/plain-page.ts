import { APP_NAME } from '@vtc/core/app-name';
import type { ServedFile } from './handlers';

/** Both arguments are HTML of our own: no user's text may be put in them. */
export function plainPage(title: string, body: string): ServedFile {
  const content = `<!doctype html>
<html lang="fr">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · ${APP_NAME}</title>
<style>
main { font: 1.0625rem/1.5 system-ui, sans-serif; max-width: 40rem; margin: 2rem auto; padding: 0 0.75rem }
h1 { font-size: 1.6rem; line-height: 1.2 }
h2 { font-size: 1.15rem; margin: 1.75rem 0 -0.75rem }
</style>
<main><h1>${title}</h1>${body}</main>`;
  return { contentType: 'text/html; charset=utf-8', content };
}
