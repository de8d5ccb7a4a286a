import { createHash } from 'node:crypto';
import { identity } from 'es-toolkit';
import { ok, okAsync, type ResultAsync, safeTry } from 'neverthrow';
import type { Acknowledgement, PlatformFailure } from '../../ports/approved-platform';
import type { DriverTurn } from './driver-turns';
import { flowFile, type Unlisted } from './flow-file';
import type { TransmissionRow } from './tables';
import { changeRow } from './transmission-rows';

export type Delivery = Acknowledgement | PlatformFailure | Unlisted;

/** The same on every server, after every restart, and after a restore from a backup. */
function trackingIdOf({ ownerId, name, version }: TransmissionRow): string {
  return createHash('sha256').update(`${ownerId} ${name} ${version}`).digest('hex').slice(0, 32);
}

/** Posts this version unless an earlier try, whose reply was lost, already has. */
function postOnce(
  turn: DriverTurn,
  row: TransmissionRow,
): ResultAsync<string, PlatformFailure | Unlisted> {
  const trackingId = trackingIdOf(row);
  return safeTry(async function* () {
    let flowId = yield* turn.session.findFlow(trackingId);
    if (!flowId) {
      const file = yield* await flowFile(turn, row, trackingId);
      flowId = yield* turn.session.postFlow({ ...file, name: row.name, trackingId });
    }
    await turn.write((write) => changeRow(write, row.id, { flowId }));
    return ok(flowId);
  });
}

export function deliver(turn: DriverTurn, row: TransmissionRow): Promise<Delivery> {
  const posted = row.flowId ? okAsync(row.flowId) : postOnce(turn, row);
  return posted.andThen(turn.session.acknowledgementOf).match(identity, identity);
}
