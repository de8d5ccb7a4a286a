import type { IssuedDocument } from '@vtc/core/invoices/invoice';
import type { Payment } from '@vtc/core/payments/payment';
import type { Quote } from '@vtc/core/quotes/quote';
import type { Change } from '@vtc/core/sync/records';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Db } from '../../sync/local-database';
import { readNote } from '../../sync/notes';
import { LOST_RECORDS } from '../../sync/recover';

interface LostRecords {
  documents: IssuedDocument[];
  payments: Payment[];
  quotes: Quote[];
}

/** What this phone remembers and a restored server does not. */
export async function readLostRecords(db: Db): Promise<LostRecords> {
  const lost = (await readNote<Change[]>(db, LOST_RECORDS)) ?? [];
  const ofKinds = <Item>(...kinds: Change['kind'][]): Item[] =>
    lost.filter(({ kind }) => kinds.includes(kind)).map(({ record }) => record as Item);
  return {
    documents: sortBy(ofKinds<IssuedDocument>('invoice', 'creditNote'), ['year', 'sequence']),
    payments: sortBy(ofKinds<Payment>('payment'), ['sequence']),
    quotes: ofKinds<Quote>('quote'),
  };
}
