import type { LocalData } from '../../sync/command';
import { profileCollection } from './tables';

export const profileData: LocalData = { collections: [profileCollection], commands: [] };
