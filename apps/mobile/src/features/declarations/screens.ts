import { DeclarationsScreen } from './declarations-screen';

export const declarationScreens = { Declarations: DeclarationsScreen };
