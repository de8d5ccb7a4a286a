import type { LastNumbers } from '@vtc/core/contract/features/recovery';
import type { Problem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { readDocumentNumber } from '@vtc/core/numbering/document-number';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { err, type Result } from 'neverthrow';
import type { Workspace } from '../../session/workspace';
import { readLostRecords } from './read-lost-records';

export type KnownNumbers = Required<LastNumbers>;
type LostNumber = KnownNumbers['lastLost'][number];

function lastOfEachYear(kind: LostNumber['kind'], lost: { number: string }[]): LostNumber[] {
  const numbers = lost.map(({ number }) => ({ kind, ...readDocumentNumber(number) }));
  return uniqBy(orderBy(numbers, ['sequence'], ['desc']), ({ year }) => year);
}

/** The highest numbers that the server or this phone has seen. Only a full sync tells what was lost. */
export async function lastKnownNumber({
  device,
  session,
}: Pick<Workspace, 'device' | 'session'>): Promise<Result<KnownNumbers, Problem>> {
  const synced = await device.sync();
  if (synced.isErr()) return err(synced.error);
  const { documents, quotes } = await readLostRecords(device.db);
  return (await session.call(routes.getNumbering, {})).map(({ year, lastSequence }) => {
    const lost = documents.findLast((document) => document.year === year);
    return {
      year,
      lastSequence: Math.max(lastSequence, lost?.sequence ?? 0),
      lastLost: [...lastOfEachYear('invoice', documents), ...lastOfEachYear('quote', quotes)],
    };
  });
}
