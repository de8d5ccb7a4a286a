import type { Numbering } from '@vtc/core/contract/features/recovery';
import type { Problem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { err, type Result } from 'neverthrow';
import type { Workspace } from '../../session/workspace';
import { readLostRecords } from './read-lost-records';

/** The highest number that the server or this phone has seen. Only a full sync tells what was lost. */
export async function lastKnownNumber({
  device,
  session,
}: Pick<Workspace, 'device' | 'session'>): Promise<Result<Numbering, Problem>> {
  const synced = await device.sync();
  if (synced.isErr()) return err(synced.error);
  const { documents } = await readLostRecords(device.db);
  return (await session.call(routes.getNumbering, {})).map((numbering) => {
    const lastLost = documents.findLast(({ year }) => year === numbering.year)?.sequence ?? 0;
    return { ...numbering, lastSequence: Math.max(numbering.lastSequence, lastLost) };
  });
}
