import { routes } from '@vtc/core/contract/routes';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { getProfile } from './get-profile';
import { saveProfile } from './save-profile';
import { profileRecords } from './tables';

export const profileFeature: Feature = {
  handlers: [
    onRead(routes.getProfile, getProfile),
    onWrite(routes.saveProfile, (write, { body }) => saveProfile(write, body)),
  ],
  feeds: { profile: profileRecords },
};
