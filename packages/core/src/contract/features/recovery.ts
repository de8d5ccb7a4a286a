import { z } from 'zod';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

const Numbering = z.object({ isConfirmed: z.boolean(), year: z.int(), lastSequence: z.int() });
export type Numbering = z.infer<typeof Numbering>;

export const LastSequence = z
  .int('Indiquez un nombre entier, par exemple 124.')
  .min(0)
  .max(9_999_999);

const Year = z.int().min(2000).max(2899);

const LastNumbers = z.object({
  /** The driver's word for the invoices and credit notes of `year`, by default this one. */
  lastSequence: LastSequence,
  year: Year.optional(),
  /** For each series and year, the last lost number that the phone remembers. */
  lastLost: z
    .array(z.object({ kind: z.enum(['invoice', 'quote']), year: Year, sequence: LastSequence }))
    .max(100)
    .optional(),
});
export type LastNumbers = z.infer<typeof LastNumbers>;

export const recoveryRoutes = {
  getNumbering: {
    method: 'GET',
    path: '/v1/numbering',
    summary:
      'Where this year’s series stands, and whether a restored backup has put that in doubt.',
    answer: Numbering,
  },
  confirmNumbering: {
    method: 'POST',
    path: '/v1/numbering/confirmation',
    summary: 'After a restore, give the last number really used. Nothing is issued until then.',
    body: LastNumbers,
    answer: Numbering,
  },
} as const satisfies Routes;

export const recoveryProblems = {
  numbering_unconfirmed: problemKind(422, 'Confirmez d’abord votre dernier numéro de facture.'),
  numbering_already_confirmed: problemKind(422, 'Votre numérotation est déjà confirmée.'),
  last_number_too_low: problemKind(422, ({ lastSequence }: { lastSequence: number }) => {
    return `Le numéro ${lastSequence} a déjà servi cette année\u00a0: indiquez au moins celui-là.`;
  }),
};
