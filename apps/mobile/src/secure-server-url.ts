/** A release never sends a driver's records in clear: it stops at launch instead. */
export function secureServerUrl(setting: string | undefined): string {
  if (!setting?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set, and must start with https://');
  }
  return setting.replace(/\/+$/, '');
}
