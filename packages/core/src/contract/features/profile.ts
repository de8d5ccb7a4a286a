import { z } from 'zod';
import { NextInvoiceNumber, Profile, ProfileChanges, ProfileInput } from '../../profile/profile';
import { VatRegimeChange } from '../../vat/vat-regime';
import { problemKind } from '../problem-kind';
import { Done, type Routes } from '../route';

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
  changeProfile: {
    method: 'PATCH',
    path: '/v1/profile',
    summary: 'Change the given fields of the profile. Null clears a field.',
    body: ProfileChanges,
    answer: Profile,
  },
  changeVatRegime: {
    method: 'POST',
    path: '/v1/profile/vat-regimes',
    summary: 'Set the usual VAT rate of rides from a day on, or of all rides if the day is null.',
    body: VatRegimeChange,
    answer: Profile,
  },
  setNextInvoiceNumber: {
    method: 'PUT',
    path: '/v1/profile/next-invoice-number',
    summary: 'Carry on a series begun in another tool. Possible until the first invoice is issued.',
    body: z.object({ nextInvoiceNumber: NextInvoiceNumber }),
    answer: Done,
  },
} as const satisfies Routes;

export const profileProblems = {
  profile_not_found: problemKind(404, 'Complétez d’abord votre profil.'),
  siren_fixed_by_invoices: problemKind(
    422,
    'Vos factures portent un autre SIREN. Pour une nouvelle entreprise, créez un autre compte. Pour une erreur de saisie, annulez-les d’abord par un avoir.',
  ),
};
