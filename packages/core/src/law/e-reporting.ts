import { calendarDay } from '../calendar/calendar-day';
import type { VatReturns } from '../platform/connection';
import type { ReportKind } from '../platform/transmission';
import type { Dated } from './dated';

/** For small firms and micro-businesses. Loi de finances pour 2024, article 91. */
export const E_INVOICING_STARTS_ON = calendarDay('2027-09-01');

/** For every business, under the same article. */
export const E_INVOICE_RECEPTION_STARTS_ON = calendarDay('2026-09-01');

export type Frequency = 'tenDays' | 'month' | 'twoMonths';

/** How often sales and payments are e-reported, by VAT regime. */
export const REPORTING_FREQUENCIES: Dated<
  Record<VatReturns | 'vatExempt', Record<ReportKind, Frequency>>
> = [
  {
    since: E_INVOICING_STARTS_ON,
    vatExempt: { salesReport: 'twoMonths', paymentsReport: 'twoMonths' },
    quarterly: { salesReport: 'month', paymentsReport: 'month' },
    monthly: { salesReport: 'tenDays', paymentsReport: 'month' },
    source: 'CGI annexe II, 242 nonies O and P',
  },
];
