import { ConfirmNumberingScreen } from './confirm-numbering-screen';

export const recoveryScreens = { ConfirmNumbering: ConfirmNumberingScreen };
