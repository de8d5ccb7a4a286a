import { SendingScreen } from './sending-screen';

export const sendingScreens = { Sending: SendingScreen };
