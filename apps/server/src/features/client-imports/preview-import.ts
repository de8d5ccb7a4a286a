import type { ImportPreview } from '@vtc/core/client-imports/import-preview';
import { duplicateFinder, type Identity } from '@vtc/core/clients/duplicates';
import { isNull } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { clientRecords, clients } from '../clients/tables';
import { readClientFile } from './read-client-file';

export async function previewImport(read: DriverRead, bytes: Uint8Array): Outcome<ImportPreview> {
  const file = await readClientFile(bytes);
  if (file.isErr()) return err(file.error);

  const known = duplicateFinder<Identity>(
    await clientRecords.findWhere(read, isNull(clients.deletedAt)),
  );
  const previewed = file.value.clients.map((client) => {
    const duplicate = known.find(client);
    known.add(client);
    return {
      ...client,
      duplicate: duplicate && { name: duplicate.of.name, shares: duplicate.shares },
    };
  });
  return ok({ clients: previewed, problems: file.value.problems });
}
