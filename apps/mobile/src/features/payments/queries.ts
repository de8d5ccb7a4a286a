import { type CalendarDay, periodOf } from '@vtc/core/calendar/calendar-day';
import type { Id } from '@vtc/core/identifiers/id';
import { type Cents, ZERO } from '@vtc/core/money/cents';
import type { Payment } from '@vtc/core/payments/payment';
import { and, between, desc, eq, inArray, ne, notExists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Db } from '../../sync/local-database';
import { monthTotals } from '../dashboard/tables';
import { allocations, payments } from './tables';

type Rows = PromiseLike<{ payment: Payment }[]>;
type PaymentSelect = Rows & { limit(rows: number): { offset(rows: number): Rows } };

const reversals = alias(payments, 'reversals');

/** Latest first. An entry and its reversal add up to nothing, so both are left out. */
function standingPayments(db: Db, condition: SQL): PaymentSelect {
  const itsReversal = db.select().from(reversals).where(eq(reversals.reversedId, payments.id));
  return db
    .select({ payment: payments.record })
    .from(payments)
    .where(and(condition, ne(payments.kind, 'reversal'), notExists(itsReversal)))
    .orderBy(desc(payments.paidOn), desc(payments.sequence));
}

export function paymentsOfMonth(db: Db, month: CalendarDay): PaymentSelect {
  const { from, to } = periodOf(month, 'month');
  return standingPayments(db, between(payments.paidOn, from, to));
}

export function paymentsOfInvoice(db: Db, invoiceId: Id): Rows {
  const ids = db
    .select({ id: allocations.paymentId })
    .from(allocations)
    .where(eq(allocations.invoiceId, invoiceId));
  return standingPayments(db, inArray(payments.id, ids));
}

export async function collectedInMonth(db: Db, month: CalendarDay): Promise<Cents> {
  const { from } = periodOf(month, 'month');
  const [total] = await db.select().from(monthTotals).where(eq(monthTotals.month, from));
  return total?.collected ?? ZERO;
}
