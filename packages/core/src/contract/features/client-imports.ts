import { z } from 'zod';
import { ImportPreview } from '../../client-imports/import-preview';
import { NewClient } from '../../clients/client';
import { LIMITS } from '../limits';
import { problemKind } from '../problem-kind';
import { Done, type Routes, Upload } from '../route';

export const CLIENTS_PER_BATCH = 250;

export const clientImportRoutes = {
  previewClientImport: {
    method: 'POST',
    path: '/v1/client-imports',
    summary: 'Read the clients of a CSV or Excel file, and flag duplicates. Saves nothing.',
    body: Upload,
    answer: ImportPreview,
  },
  addClientBatch: {
    method: 'POST',
    path: '/v1/client-batches',
    summary:
      'Add many clients, skipping known ids. Their SIRETs and VAT numbers are checked later.',
    body: z.object({ clients: z.array(NewClient).min(1).max(CLIENTS_PER_BATCH) }),
    answer: Done,
  },
} as const satisfies Routes;

export const clientImportProblems = {
  import_unreadable: problemKind(
    422,
    'Ce fichier est abîmé, protégé par un mot de passe ou dans un autre format. Enregistrez-le en CSV ou en classeur Excel (.xlsx).',
  ),
  import_header_missing: problemKind(
    422,
    'Aucune colonne « Nom » ou « Société » dans ce fichier. Ajoutez une ligne de titres, par exemple Nom, Téléphone, E-mail.',
  ),
  import_quote_unclosed: problemKind(422, ({ row }: { row: number }) => {
    return `Un guillemet est mal refermé à la ligne ${row}. Corrigez-le, puis réessayez.`;
  }),
  import_too_long: problemKind(
    422,
    `Ce fichier est trop long : importez au plus ${LIMITS.importedClients.toLocaleString('fr')} clients à la fois.`,
  ),
};
