import { sortBy } from 'es-toolkit';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { creditNotes } from '../credit-notes/tables';
import { invoices } from '../invoices/tables';
import { lostNumbers } from '../recovery/tables';

interface Run {
  year: number;
  first: number;
  last: number;
}

/** The gaps in a driver's series, bar the numbers that they declared lost after a restore. */
export async function missingNumbers(read: DriverRead): Promise<string[]> {
  // One statement, so that a document issued meanwhile cannot look like a gap.
  const issued = await read.db
    .select({ year: invoices.year, first: invoices.sequence, last: invoices.sequence })
    .from(invoices)
    .where(owned(read, invoices))
    .unionAll(
      read.db
        .select({ year: creditNotes.year, first: creditNotes.sequence, last: creditNotes.sequence })
        .from(creditNotes)
        .where(owned(read, creditNotes)),
    );
  const lost = await read.db.select().from(lostNumbers).where(owned(read, lostNumbers));
  const runs = sortBy<Run>([...issued.flat(), ...lost], ['year', 'first']);

  return runs.flatMap(({ year, first }, position) => {
    const previous = runs[position - 1];
    // The very first number may carry on another tool's series.
    if (!previous) return [];
    const expected = previous.year === year ? previous.last + 1 : 1;
    return first === expected ? [] : `numbers ${expected} to ${first - 1} of ${year}`;
  });
}
