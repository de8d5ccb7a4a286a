import { z } from 'zod';

/** Made by whoever creates the record, so that a phone can refer to it before any sync. */
export const Id = z.guid('Identifiant invalide.').toLowerCase();
export type Id = z.infer<typeof Id>;
