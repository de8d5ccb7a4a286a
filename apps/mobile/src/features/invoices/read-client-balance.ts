import type { Id } from '@vtc/core/identifiers/id';
import { type Cents, cents, ZERO } from '@vtc/core/money/cents';
import { lt } from 'drizzle-orm';
import type { Db } from '../../sync/local-database';
import { INVOICE_FILTERS, isOfClient, type Owed, owedOn } from './queries';
import { invoices } from './tables';

interface ClientBalanceFigures {
  toBePaid: Owed;
  overdue: Owed;
  /** What the driver owes back. */
  overpaid: Cents;
}

export async function readClientBalance(db: Db, clientId: Id): Promise<ClientBalanceFigures> {
  const ofClient = isOfClient(clientId);
  const { balance } = await owedOn(db, ofClient, lt(invoices.balance, ZERO));
  return {
    toBePaid: await owedOn(db, ofClient, INVOICE_FILTERS.toBePaid),
    overdue: await owedOn(db, ofClient, INVOICE_FILTERS.overdue),
    overpaid: cents(-balance),
  };
}
