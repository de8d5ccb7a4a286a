import type { Invoice } from '../invoices/invoice';
import { type Cents, cents } from '../money/cents';

/** What the client still owes. */
export function payable({ balance }: Pick<Invoice, 'balance'>): Cents {
  return cents(Math.max(balance, 0));
}

/** What the driver owes back, after crediting an invoice that was already paid. */
export function refundable({ balance }: Pick<Invoice, 'balance'>): Cents {
  return cents(Math.max(-balance, 0));
}
