import { LogoScreen } from './logo-screen';

export const logoScreens = { Logo: LogoScreen };
