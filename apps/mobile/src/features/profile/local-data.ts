import type { LocalData } from '../../sync/command';
import { changeProfile, changeVatRegime, saveProfile } from './commands';
import { profileCollection } from './tables';

export const profileData: LocalData = {
  collections: [profileCollection],
  commands: [changeProfile, changeVatRegime, saveProfile],
};
