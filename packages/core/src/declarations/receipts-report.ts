import { groupBy } from 'es-toolkit/array/groupBy';
import { formatMonth, formatNumericDay } from '../calendar/format-dates';
import type { Report } from '../documents/report';
import { formatMoney } from '../money/format-money';
import { sumTotals, type Totals } from '../money/totals';
import { PAYMENT_METHOD_LABELS } from '../payments/payment-method-labels';
import type { Receipt } from './receipts-book';

type Row = Report['rows'][number];
type AmountColumn = [title: string, part: keyof Totals];

const WITHOUT_VAT: AmountColumn[] = [['Montant', 'gross']];
const WITH_VAT: AmountColumn[] = [
  ['HT', 'net'],
  ['TVA', 'vat'],
  ['TTC', 'gross'],
];

function buildNotes(receipts: Receipt[], year: number): string[] {
  if (receipts.length === 0) return [`Aucune recette inscrite à ce livre pour ${year}.`];
  const cashTotal = sumTotals(receipts.filter(({ method }) => method === 'cash')).gross;
  return cashTotal === 0 ? [] : [`Dont ${formatMoney(cashTotal)} encaissés en espèces.`];
}

/** A year's receipts book as a table, with a total for each month and one for the year. */
export function receiptsReport(
  receipts: Receipt[],
  year: number,
): Omit<Report, 'seller' | 'createdAt'> {
  const amountColumns = receipts.some(({ vat }) => vat !== 0) ? WITH_VAT : WITHOUT_VAT;
  const amounts = (totals: Totals): string[] =>
    amountColumns.map(([, part]) => formatMoney(totals[part]));
  const receiptRow = (receipt: Receipt): Row => ({
    cells: [formatNumericDay(receipt.day), receipt.reference, receipt.payer, ...amounts(receipt)],
    details: [PAYMENT_METHOD_LABELS[receipt.method], '', receipt.nature],
  });
  const totalRow = (period: string | number, summed: Receipt[]): Row => ({
    cells: ['', '', `Total ${period}`, ...amounts(sumTotals(summed))],
    isTotal: true,
  });
  const months = Object.entries(groupBy(receipts, ({ day }) => formatMonth(day)));

  return {
    title: 'Livre des recettes',
    subtitle: `Année ${year}`,
    columns: [
      { title: 'Encaissé le\nRèglement', width: 58 },
      { title: 'Référence', width: 70 },
      { title: 'Client\nNature' },
      ...amountColumns.map(([title]) => ({
        title,
        width: 'content' as const,
        align: 'right' as const,
      })),
    ],
    rows: [
      ...months.flatMap(([month, ofMonth]) => [
        ...ofMonth.map(receiptRow),
        totalRow(month, ofMonth),
      ]),
      totalRow(year, receipts),
    ],
    notes: buildNotes(receipts, year),
  };
}
