import type { Secrets } from '@vtc/mobile/src/ports/secrets';

/** A browser has no keychain, so the page's storage stands in for it. */
export function browserSecrets(onChange: () => void): Secrets {
  return {
    get: async (key) => localStorage.getItem(key),
    async set(key, value) {
      localStorage.setItem(key, value);
      onChange();
    },
    async remove(key) {
      localStorage.removeItem(key);
      onChange();
    },
  };
}
