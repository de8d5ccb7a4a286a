import type { Id } from '@vtc/core/identifiers/id';
import { type Cents, sumCents } from '@vtc/core/money/cents';
import { refundable } from '@vtc/core/payments/payment-limits';
import { and } from 'drizzle-orm';
import type { Db } from '../../sync/local-database';
import {
  INVOICE_FILTERS,
  IS_OVERPAID,
  isOfClient,
  type Owed,
  oldestInvoices,
  owedOn,
} from './queries';

interface ClientBalanceFigures {
  toBePaid: Owed;
  overdue: Owed;
  /** What the driver owes back. */
  overpaid: Cents;
  oldestOverpaidId: Id | undefined;
}

export async function readClientBalance(db: Db, clientId: Id): Promise<ClientBalanceFigures> {
  const ofClient = isOfClient(clientId);
  // Queued together, so the balance renders before the sections below it and does not shift them.
  const [toBePaid, overdue, overpaidInvoices] = await Promise.all([
    owedOn(db, ofClient, INVOICE_FILTERS.toBePaid),
    owedOn(db, ofClient, INVOICE_FILTERS.overdue),
    oldestInvoices(db, and(ofClient, IS_OVERPAID)),
  ]);
  return {
    toBePaid,
    overdue,
    overpaid: sumCents(overpaidInvoices, refundable),
    oldestOverpaidId: overpaidInvoices[0]?.id,
  };
}
