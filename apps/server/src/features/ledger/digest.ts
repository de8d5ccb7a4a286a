import { createHash } from 'node:crypto';
import type { RecordOf } from '@vtc/core/sync/records';
import { pick } from 'es-toolkit';
import { stringify } from 'safe-stable-stringify';

export type ChainedKind = 'invoice' | 'creditNote' | 'payment';

const DOCUMENT = [
  'id',
  'number',
  'year',
  'sequence',
  'issuedAt',
  'issuedOn',
  'retainUntil',
  'clientId',
  'clientName',
  'vatOnDebits',
  'lines',
  'vatBreakdown',
  'net',
  'vat',
  'gross',
] as const;

/** This is the ledger's format: changing it would make every existing chain look altered. */
const SEALED_FIELDS: { [Kind in ChainedKind]: readonly (keyof RecordOf<Kind>)[] } = {
  invoice: [...DOCUMENT, 'kind', 'orderIds', 'dueOn'],
  creditNote: [...DOCUMENT, 'invoiceId', 'invoiceNumber', 'reason', 'creditedDeposits'],
  payment: [
    'id',
    'sequence',
    'kind',
    'reversedId',
    'recordedAt',
    'paidOn',
    'method',
    'amount',
    'allocations',
  ],
};

const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

export function sealedText<Kind extends ChainedKind>(kind: Kind, record: RecordOf<Kind>): string {
  // Keys are sorted, as PostgreSQL gives JSON back in an order of its own.
  return stringify([kind, pick(record, SEALED_FIELDS[kind])]);
}

export function digestOf<Kind extends ChainedKind>(kind: Kind, record: RecordOf<Kind>): string {
  return sha256(sealedText(kind, record));
}

export const nextHash = (previousHash: string, digest: string): string =>
  sha256(previousHash + digest);
