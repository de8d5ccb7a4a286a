import { z } from 'zod';
import { Change } from '../../sync/records';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

const ChangePage = z.object({
  changes: z.array(Change),
  /** The `after` of the next call. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** How many changes there are in all. Given when the page is the first, to show progress. */
  total: z.int().nullable(),
  /** The caller's cursor had seen changes that a restored backup lacks. The feed has started over. */
  isCallerAhead: z.boolean(),
  /** Whether nothing on this page has changed since the database was restored. */
  isFromBackup: z.boolean(),
});
export type ChangePage = z.infer<typeof ChangePage>;

export const syncRoutes = {
  listChanges: {
    method: 'GET',
    path: '/v1/changes',
    summary: 'The driver’s records that changed after a cursor, in pages. No cursor means all.',
    query: z.object({ after: z.string().max(100).optional() }),
    answer: ChangePage,
  },
} as const satisfies Routes;

/** Made by the app. */
export const syncProblems = {
  client_still_needed: problemKind(
    422,
    'Une course ou un forfait porte sur ce client. Corrigez sa fiche, ou donnez-leur un autre client.',
  ),
  account_replaced: problemKind(
    422,
    'Cette adresse ouvre désormais un autre compte, et des modifications n’existent que sur ce téléphone. Notez-les, puis déconnectez-vous dans Plus › Réglages.',
  ),
  unsent_changes: problemKind(
    422,
    'Une modification n’a pas encore été acceptée. Ouvrez Plus, puis Synchronisation.',
  ),
};
