import { sumTotals, type TotalsAtRate } from '../money/totals';
import { sumByRate } from '../vat/vat-breakdown';
import type { Bill, InvoiceLine } from './invoice';

type LumpSum = Pick<InvoiceLine, 'kind' | 'servedOn' | 'label'> & Partial<InvoiceLine>;

export function billOf(lines: InvoiceLine[], parts: readonly TotalsAtRate[]): Bill {
  return { ...sumTotals(parts), lines, vatBreakdown: sumByRate(parts) };
}

/** An amount that is not itemised, such as a deposit or a part credit: one line per rate. */
export function lumpSumBill(parts: readonly TotalsAtRate[], lumpSum: LumpSum): Bill {
  const lines = parts.map(({ net, vatRate }) => ({
    orderId: null,
    passengerName: null,
    clientReference: null,
    orderNumber: null,
    quantity: 1,
    ...lumpSum,
    net,
    vatRate,
  }));
  return billOf(lines, parts);
}
