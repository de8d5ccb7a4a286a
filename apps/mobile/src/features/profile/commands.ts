import { routes } from '@vtc/core/contract/routes';
import { changedProfile, withVatRegime } from '@vtc/core/profile/change-profile';
import type { Profile } from '@vtc/core/profile/profile';
import type { Command } from '../../sync/command';

/** Gives a whole profile back to a restored server. Onboarding, for its part, needs the network. */
export const saveProfileCommand: Command<typeof routes.saveProfile, 'profile'> = {
  route: routes.saveProfile,
  kind: 'profile',
  label: 'Votre profil',
  apply: (profile, { body }) => profile ?? (body as Profile),
};

export const changeProfileCommand: Command<typeof routes.changeProfile, 'profile'> = {
  route: routes.changeProfile,
  kind: 'profile',
  label: 'Modification du profil',
  apply: (profile, { body }) => profile && changedProfile(profile, body),
};

export const changeVatRegimeCommand: Command<typeof routes.changeVatRegime, 'profile'> = {
  route: routes.changeVatRegime,
  kind: 'profile',
  label: 'Changement de régime de TVA',
  apply: (profile, { body }) => profile && withVatRegime(profile, body),
};
