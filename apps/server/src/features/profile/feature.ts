import { routes } from '@vtc/core/contract/routes';
import { changedProfile, withVatRegime } from '@vtc/core/profile/change-profile';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { setNextInvoiceNumber } from '../numbering/set-next-invoice-number';
import { getProfile } from './get-profile';
import { saveProfile } from './save-profile';
import { reviseProfile } from './store-profile';
import { profileRecords } from './tables';

export const profileFeature: Feature = {
  handlers: [
    onRead(routes.getProfile, getProfile),
    onWrite(routes.saveProfile, (write, { body }) => saveProfile(write, body)),
    onWrite(routes.changeProfile, (write, { body }) =>
      reviseProfile(write, (profile) => changedProfile(profile, body)),
    ),
    onWrite(routes.changeVatRegime, (write, { body }) =>
      reviseProfile(write, (profile) => withVatRegime(profile, body)),
    ),
    onWrite(routes.setNextInvoiceNumber, async (write, { body }) =>
      (await setNextInvoiceNumber(write, body.nextInvoiceNumber)).map(() => ({})),
    ),
  ],
  feeds: { profile: profileRecords },
};
