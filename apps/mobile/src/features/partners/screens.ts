import { PartnersScreen } from './partners-screen';

export const partnerScreens = { Partners: PartnersScreen };
