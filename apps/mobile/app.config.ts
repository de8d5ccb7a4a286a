import type { ConfigContext, ExpoConfig } from 'expo/config';

/**
 * Adds to `app.json` the operator's Firebase file, which Android needs for push and which is not
 * committed. Paths in `app.json` start with `../mobile` so that the phone dev entry can share them.
 */
export default function withFirebase({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  };
}
