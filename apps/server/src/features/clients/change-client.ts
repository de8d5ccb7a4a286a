import { type Client, type ClientChanges, withChanges } from '@vtc/core/clients/client';
import { siretVerification } from '@vtc/core/clients/verification';
import type { Id } from '@vtc/core/identifiers/id';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import { type Outcome, type WriteRequest, writeAs } from '../../database/write-path';
import { askRegisters, withAnswers } from './ask-registers';
import { clientRecords } from './tables';
import { verifyLater } from './verify-later';

export async function changeClient(
  context: Context,
  read: DriverRead & { caller: WriteRequest },
  id: Id,
  changes: ClientChanges,
): Outcome<Client> {
  const seen = await clientRecords.find(read, id);
  const answers = seen ? await askRegisters(context, withChanges(seen, changes)) : {};

  return writeAs(context, read.caller, async (write) => {
    const current = await clientRecords.find(write, id);
    if (!current) return err({ code: 'client_not_found' });

    const client = withAnswers(withChanges(current, changes), answers, write.now);
    if (client.siret !== current.siret && siretVerification(client) === 'rejected') {
      return err({ code: 'siret_not_found' });
    }
    await verifyLater(write, [client]);
    return ok(await clientRecords.update(write, id, client));
  });
}
