import { SettingsScreen } from './settings-screen';

export const accountScreens = { Settings: SettingsScreen };
