import { useKeepAwake } from 'expo-keep-awake';

/** For a screen that someone else reads, and that nobody touches meanwhile. */
export const useScreenOn = (): void =>
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
