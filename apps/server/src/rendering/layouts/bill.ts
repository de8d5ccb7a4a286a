import { isMainLine, sharedReference, unitPriceOf } from '@vtc/core/documents/bill-facts';
import { chargesVat, type LegalMentions } from '@vtc/core/documents/legal-mentions';
import type { Bill, InvoiceLine } from '@vtc/core/invoices/invoice';
import { type Cents, cents, ZERO } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import { formatRate } from '@vtc/core/vat/vat-rate';
import { compact } from 'es-toolkit';
import { row, stack, type TextStyle, text } from '../page/blocks';
import type { Block } from '../page/box';
import type { Section } from '../page/paginate';
import { lines } from './stationery';
import { type TableColumn, table } from './table';
import { GAP, RULE, TYPE } from './theme';
import { labelled, type Say } from './words';

type PrintedBill = Bill & { mentions: LegalMentions; prepaid?: Cents };

const TOTALS_WIDTH = 234;

const ENGLISH_KINDS: Record<InvoiceLine['kind'], string> = {
  transfer: 'Passenger transport',
  hourlyHire: 'Hourly hire with driver',
  extra: 'Extra charge',
  cancellationFee: 'Cancellation fee',
  depositBilled: 'Deposit',
  depositDeducted: 'Deposit deducted',
  credit: 'Credit',
};

function formatUnitPrice(line: InvoiceLine): string {
  const [euros, decimals] = unitPriceOf(line).split('.');
  return formatMoney(cents(Number(euros) * 100)).replace(',00', `,${decimals}`);
}

export function sharedReferences(bill: Bill, say: Say): string[] {
  return [
    labelled(say('Bon de commande', 'Booking'), sharedReference(bill, 'orderNumber')),
    labelled(say('Votre référence', 'Your reference'), sharedReference(bill, 'clientReference')),
  ];
}

/** A ride's route starts a line of its own, after the service and its date. */
const description = (line: InvoiceLine): string =>
  isMainLine(line) ? line.label.replace(': ', ':\n') : line.label;

function linesTable(bill: Bill, say: Say): Section[] {
  const hasVat = chargesVat(bill);
  const showsOrders = !sharedReference(bill, 'orderNumber');
  const showsReferences = !sharedReference(bill, 'clientReference');
  const figures = (
    french: string,
    english: string,
    value: (line: InvoiceLine) => string,
  ): TableColumn<InvoiceLine> => ({
    title: say(french, english, '\n'),
    width: 'content',
    align: 'right',
    value,
  });

  function detail(line: InvoiceLine): string {
    const facts = [
      labelled(say('Passager', 'Passenger'), line.passengerName),
      showsOrders && line.orderNumber,
      showsReferences && labelled('Réf.', line.clientReference),
    ];
    return compact([
      say('', ENGLISH_KINDS[line.kind], ''),
      ...(isMainLine(line) ? facts : []),
    ]).join(' · ');
  }

  return table<InvoiceLine>(
    [
      { title: say('Désignation', 'Description', '\n'), value: description, detail },
      figures('Qté', 'Qty', ({ quantity }) => String(quantity).replace('.', ',')),
      figures('Prix unitaire HT', 'Unit price', formatUnitPrice),
      hasVat && figures('TVA', 'VAT', ({ vatRate }) => (vatRate ? formatRate(vatRate) : '–')),
      figures('Montant HT', 'Net amount', ({ net }) => formatMoney(net)),
    ],
    bill.lines,
  );
}

function amountRow(label: string, amount: Cents, style: TextStyle = TYPE.body): Block {
  const figure = text(formatMoney(amount), style, 'right');
  return row([{ block: text(label, style) }, { block: figure, width: style.size * 8.5 }]);
}

function totals(bill: PrintedBill, say: Say): Block {
  const { gross, prepaid = ZERO } = bill;
  const hasVat = chargesVat(bill);
  const hasSeveralRates = bill.vatBreakdown.length > 1;
  const rates = bill.vatBreakdown.map(({ vatRate, net, vat }) => {
    const rate = vatRate
      ? `${say('TVA', 'VAT')} ${formatRate(vatRate)}`
      : say('Sans TVA', 'No VAT');
    return amountRow(hasSeveralRates ? `${rate} (base ${formatMoney(net)})` : rate, vat);
  });
  return stack(
    [
      amountRow(say('Total HT', 'Net total'), bill.net),
      ...(hasVat ? rates : []),
      hasSeveralRates && amountRow(say('Total TVA', 'Total VAT'), bill.vat),
      RULE,
      amountRow(hasVat ? say('Total TTC', 'Total') : 'Total', gross, TYPE.lead),
      prepaid > 0 && amountRow(say('Déjà réglé', 'Already paid'), prepaid),
      prepaid > 0 &&
        amountRow(say('Reste à payer', 'Balance due'), cents(gross - prepaid), TYPE.strong),
    ],
    GAP.line,
  );
}

/** The lines, then the totals with the VAT mentions beside them. */
export function billSections(bill: PrintedBill, say: Say): Section[] {
  const { vatExemption, vatOnDebits } = bill.mentions;
  const vatMentions = compact([vatExemption, vatOnDebits]).map(({ fr, en }) => say(fr, en, '\n'));
  const columns = [
    { block: stack([lines(vatMentions, TYPE.small)]) },
    { block: totals(bill, say), width: TOTALS_WIDTH },
  ];
  return [
    ...linesTable(bill, say),
    { block: row(columns, GAP.cell, 'bottom'), spaceBefore: GAP.panel },
  ];
}
