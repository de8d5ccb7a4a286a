import { PastTransmissionsScreen, PlatformScreen } from './platform-screen';

export const platformScreens = {
  Platform: PlatformScreen,
  PastTransmissions: PastTransmissionsScreen,
};
