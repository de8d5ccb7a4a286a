import { ProfileScreen } from './profile-screen';

export const profileScreens = { Profile: ProfileScreen };
