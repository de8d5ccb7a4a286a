import type { DayRange } from '@vtc/core/calendar/calendar-day';
import type { Instant } from '@vtc/core/calendar/instant';
import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import { sirenOf } from '@vtc/core/identifiers/siret';
import { sumTotals } from '@vtc/core/money/totals';
import type { DayTotal, ReportedEntry } from '@vtc/core/platform/reported-entry';
import type { Transmission } from '@vtc/core/platform/transmission';
import type { Profile } from '@vtc/core/profile/profile';
import type { ApprovedPlatform } from '../../ports/approved-platform';
import { percentOf } from '../factur-x/codes';
import { element, type Xml, xmlDocument } from '../xml';
import { foreignSale } from './foreign-sale';
import { parisTime } from './paris-time';
import { amount, date } from './report-terms';

type ForeignEntry = ReportedEntry & { document: BillingSnapshot };

interface EReport extends DayRange, Pick<Transmission, 'kind' | 'isCorrection'> {
  id: string;
  now: Instant;
  platform: ApprovedPlatform;
  profile: Profile;
  foreignEntries: ForeignEntry[];
  consumerDays: DayTotal[];
}

function header({ id, now, isCorrection, platform, profile }: EReport): Xml {
  return element('ReportDocument', [
    element('Id', id),
    element('IssueDateTime', element('DateTimeString', parisTime(now))),
    element('TypeCode', isCorrection ? 'RE' : 'IN'),
    element('Sender', [
      element('Id', platform.registration, { schemeId: '0238' }),
      element('Name', platform.name),
      element('RoleCode', 'WK'),
    ]),
    element('Issuer', [
      element('Id', sirenOf(profile.siret), { schemeId: '0002' }),
      element('Name', profile.legalName),
      element('RoleCode', 'SE'),
    ]),
  ]);
}

/** Flux 10.3. */
function consumerSales({ day, count, vatBreakdown, vatOnDebits }: DayTotal): Xml {
  const totals = sumTotals(vatBreakdown);
  return element('Transactions', [
    date('Date', day),
    element('TransactionsCurrency', 'EUR'),
    vatOnDebits && element('TaxDueDateTypeCode', '5'),
    element('CategoryCode', 'TPS1'),
    amount('TaxExclusiveAmount', totals.net),
    amount('TaxTotal', totals.vat),
    element('TransactionsCount', String(count)),
    vatBreakdown.map(({ vatRate, net, vat }) =>
      element('TaxSubtotal', [
        element('TaxPercent', percentOf(vatRate)),
        amount('TaxableAmount', net),
        amount('TaxTotal', vat),
      ]),
    ),
  ]);
}

function payment({ day, vatBreakdown }: DayTotal | ReportedEntry): Xml {
  return element('Payment', [
    date('Date', day),
    vatBreakdown.map(({ vatRate, gross }) =>
      element('SubTotals', [
        element('TaxPercent', percentOf(vatRate)),
        element('CurrencyCode', 'EUR'),
        amount('Amount', gross),
      ]),
    ),
  ]);
}

/** Flux 10.2. */
function foreignPayment(entry: ForeignEntry): Xml {
  const { number, issuedOn } = entry.document;
  return element('Invoice', [
    element('InvoiceID', number),
    date('IssueDate', issuedOn),
    payment(entry),
  ]);
}

/** Flux 10.4. */
const consumerPayments = (day: DayTotal): Xml => element('Transactions', payment(day));

/** One period's sales, or its payments: rule G6.29 forbids both in one file. */
export function eReportXml(report: EReport): string {
  const { foreignEntries, consumerDays } = report;
  const period = element('ReportPeriod', [
    date('StartDate', report.from),
    date('EndDate', report.to),
  ]);
  const body =
    report.kind === 'salesReport'
      ? element('TransactionsReport', [
          period,
          foreignEntries.map(({ document }) => foreignSale(document)),
          consumerDays.map(consumerSales),
        ])
      : element('PaymentsReport', [
          period,
          foreignEntries.map(foreignPayment),
          consumerDays.map(consumerPayments),
        ]);
  return xmlDocument(element('Report', [header(report), body]));
}
