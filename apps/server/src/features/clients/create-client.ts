import { type Client, type NewClient, newClient } from '@vtc/core/clients/client';
import { siretVerification } from '@vtc/core/clients/verification';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import { type Outcome, type WriteRequest, writeAs } from '../../database/write-path';
import { askRegisters, withAnswers } from './ask-registers';
import { clientRecords } from './tables';
import { verifyLater } from './verify-later';

export async function createClient(
  context: Context,
  caller: WriteRequest,
  input: NewClient,
): Outcome<Client> {
  const unverified = newClient(input);
  const answers = await askRegisters(context, unverified);

  // Refused inside the write path, so that a retry of what was accepted in an outage still succeeds.
  return writeAs(context, caller, async (write) => {
    const client = withAnswers(unverified, answers, write.now);
    if (siretVerification(client) === 'rejected') return err({ code: 'siret_not_found' });

    await clientRecords.insert(write, client);
    await verifyLater(write, [client]);
    return ok(client);
  });
}
