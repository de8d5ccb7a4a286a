import { z } from 'zod';

export const LegalForm = z.enum(
  ['ME', 'EI', 'EURL', 'SARL', 'SASU', 'SAS', 'other'],
  'Choisissez votre forme juridique.',
);
export type LegalForm = z.infer<typeof LegalForm>;

export const isSoleTrader = (form: LegalForm): boolean => form === 'ME' || form === 'EI';
