import { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { code, line } from '../text/text-fields';

export const Address = z
  .object({
    street: line(LIMITS.address, 'Indiquez le numéro et la rue.'),
    postcode: line(12, 'Indiquez le code postal.'),
    city: line(LIMITS.name, 'Indiquez la ville.'),
    country: code('Choisissez le pays.').regex(/^[A-Z]{2}$/, 'Choisissez le pays.'),
  })
  .refine(({ country, postcode }) => country !== 'FR' || /^\d{5}$/.test(postcode), {
    path: ['postcode'],
    error: 'Un code postal compte 5 chiffres.',
  });
export type Address = z.infer<typeof Address>;
