import { Profile, ProfileInput } from '../../profile/profile';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

export const profileRoutes = {
  getProfile: {
    method: 'GET',
    path: '/v1/profile',
    summary: 'The driver’s profile.',
    answer: Profile,
  },
  saveProfile: {
    method: 'PUT',
    path: '/v1/profile',
    summary: 'Create or update the profile. An optional field that is left out keeps its value.',
    body: ProfileInput,
    answer: Profile,
  },
} as const satisfies Routes;

export const profileProblems = {
  profile_not_found: problemKind(404, 'Complétez d’abord votre profil.'),
};
