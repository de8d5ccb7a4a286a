import { routes } from '@vtc/core/contract/routes';
import { changedProfile, withVatRegime } from '@vtc/core/profile/change-profile';
import type { Command } from '../../sync/command';

export const changeProfile: Command<typeof routes.changeProfile, 'profile'> = {
  route: routes.changeProfile,
  kind: 'profile',
  label: 'Modification du profil',
  apply: (profile, { body }) => profile && changedProfile(profile, body),
};

export const changeVatRegime: Command<typeof routes.changeVatRegime, 'profile'> = {
  route: routes.changeVatRegime,
  kind: 'profile',
  label: 'Changement de régime de TVA',
  apply: (profile, { body }) => profile && withVatRegime(profile, body),
};
