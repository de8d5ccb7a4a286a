import { PlatformScreen } from './platform-screen';

export const platformScreens = { Platform: PlatformScreen };
