import { z } from 'zod';
import { ClientFields } from '../clients/client';
import { SharedDetail } from '../clients/duplicates';

export const ImportedClient = ClientFields.pick({
  type: true,
  name: true,
  phone: true,
  email: true,
  address: true,
  siret: true,
  vatNumber: true,
  contactName: true,
  billingEmail: true,
});
export type ImportedClient = z.infer<typeof ImportedClient>;

const PreviewedClient = ImportedClient.extend({
  /** The client, already saved or higher in the file, that this one seems to repeat. */
  duplicate: z.object({ name: z.string(), shares: SharedDetail }).nullable(),
});
export type PreviewedClient = z.infer<typeof PreviewedClient>;

const RowProblem = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  message: z.string(),
});
export type RowProblem = z.infer<typeof RowProblem>;

export const ImportPreview = z.object({
  clients: z.array(PreviewedClient),
  problems: z.array(RowProblem),
});
export type ImportPreview = z.infer<typeof ImportPreview>;
