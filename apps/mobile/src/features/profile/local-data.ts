import type { LocalData } from '../../sync/command';
import { changeProfileCommand, changeVatRegimeCommand, saveProfileCommand } from './commands';
import { profileCollection } from './tables';

export const profileData: LocalData = {
  collections: [profileCollection],
  commands: [changeProfileCommand, changeVatRegimeCommand, saveProfileCommand],
};
