import { fileURLToPath } from 'node:url';

/** Keeps Expo from calling home, downloading its debugger or opening a browser. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export type ExpoProject = 'mobile' | 'dev-web' | 'dev-phone';

export const folderOf = (project: ExpoProject): string =>
  fileURLToPath(new URL(`../apps/${project}`, import.meta.url));
