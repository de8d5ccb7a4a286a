import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import invariant from 'tiny-invariant';
import type { DayRange } from '../calendar/calendar-day';
import type { Bill, InvoiceLine } from '../invoices/invoice';
import { prorate } from '../money/prorate';

/** The French e-invoicing rules allow no more on a price. */
const MOST_DECIMALS = 6;

/**
 * In euros, as `54.55`. A line priced TTC has no unit price in whole cents, so this takes the
 * fewest decimals with which price × quantity rounds to the line's net.
 */
export function unitPriceOf({ net, quantity }: Pick<InvoiceLine, 'net' | 'quantity'>): string {
  const hundredths = Math.round(quantity * 100);
  for (let decimals = 2; ; decimals += 1) {
    const scale = 10 ** decimals;
    const price = prorate(net, { part: scale * Math.sign(quantity), whole: Math.abs(hundredths) });
    const isExact = prorate(price, { part: hundredths, whole: scale }) === net;
    if (isExact || decimals === MOST_DECIMALS) return (price / scale).toFixed(decimals);
  }
}

/** The first and the last day of service. A deduction is no service, whatever its date. */
export function servicePeriodOf({ lines }: Bill): DayRange {
  const days = lines
    .flatMap(({ kind, servedOn }) => (kind === 'depositDeducted' ? [] : servedOn))
    .sort();
  const [from, to] = [days[0], days.at(-1)];
  invariant(from && to, 'a bill has a line');
  return { from, to };
}

/** Extras and deductions follow a ride's line, which carries the references for them all. */
export const isMainLine = ({ kind }: InvoiceLine): boolean =>
  kind !== 'extra' && kind !== 'depositDeducted';

/** The reference, if all lines have the same. It then heads the document instead of each line. */
export function sharedReference(
  { lines }: Bill,
  field: 'orderNumber' | 'clientReference',
): string | null {
  const [reference = null, ...others] = uniq(lines.filter(isMainLine).map((line) => line[field]));
  return others.length === 0 ? reference : null;
}

export const coversSeveralOrders = ({ lines }: Bill): boolean =>
  uniq(compact(lines.map((line) => line.orderId))).length > 1;
