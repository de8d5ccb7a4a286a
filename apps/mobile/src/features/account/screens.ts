import { DeleteAccountScreen } from './delete-account-screen';
import { SettingsScreen } from './settings-screen';

export const accountScreens = { Settings: SettingsScreen, DeleteAccount: DeleteAccountScreen };
