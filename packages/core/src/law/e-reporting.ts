import type { VatReturns } from '../platform/connection';
import type { ReportKind } from '../platform/transmission';
import type { Dated } from './dated';

export type Frequency = 'tenDays' | 'month' | 'twoMonths';

/** How often sales and payments are e-reported, by VAT regime. */
export const REPORTING_FREQUENCIES: Dated<
  Record<VatReturns | 'vatExempt', Record<ReportKind, Frequency>>
> = [
  {
    since: '2027-09-01',
    vatExempt: { salesReport: 'twoMonths', paymentsReport: 'twoMonths' },
    quarterly: { salesReport: 'month', paymentsReport: 'month' },
    monthly: { salesReport: 'tenDays', paymentsReport: 'month' },
    source: 'CGI annexe II, 242 nonies O and P',
  },
];
