import type { Id } from '@vtc/core/identifiers/id';
import { canRetry, type Transmission } from '@vtc/core/platform/transmission';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { transmissionRecords } from './tables';
import { findRow, nextVersion, type RowChanges } from './transmission-rows';

export async function retryTransmission(write: DriverWrite, id: Id): Outcome<Transmission> {
  const row = await findRow(write, id);
  if (!row) return err({ code: 'transmission_not_found' });
  if (!canRetry(row)) return err({ code: 'transmission_not_retryable' });

  const sameFlow: RowChanges = { status: 'sending', reason: null, dueAt: write.now };
  return ok(
    await transmissionRecords.update(write, id, row.flowId ? nextVersion(write, row) : sameFlow),
  );
}
