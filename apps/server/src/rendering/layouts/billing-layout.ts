import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import {
  amountDue,
  awaitsPayment,
  type BillingSnapshot,
} from '@vtc/core/documents/billing-snapshot';
import {
  DOCUMENT_TITLES,
  describeReplacement,
  settlementOf,
  summaryOf,
} from '@vtc/core/documents/billing-wording';
import { sepaTransferOf } from '@vtc/core/documents/sepa-transfer';
import { formatIban } from '@vtc/core/identifiers/iban';
import { formatMoney } from '@vtc/core/money/format-money';
import { panel, row, stack, text } from '../page/blocks';
import type { Block } from '../page/box';
import { qrCode } from '../page/figures';
import type { Layout } from '../page/write-pdf';
import { billSections, sharedReferences } from './bill';
import { carriageTerms } from './carriage-terms';
import { buyerBlock, sellerBlock } from './parties';
import { footer, letterhead, lines, sideBySide, smallPrint } from './stationery';
import { COLORS, flushRight, GAP, TYPE } from './theme';
import { labelled, type Say, sayIn } from './words';

const QR_CODE_SIDE = 72;

/** What the document is about, when its title does not say it all. */
function buildSubject(snapshot: BillingSnapshot, say: Say): Block | null {
  const { credited } = snapshot;
  const wording = credited ? settlementOf(snapshot) : summaryOf(snapshot);
  const replacement = describeReplacement(snapshot);
  if (!wording && !replacement) return null;
  return stack([
    wording && text(say(wording.fr, wording.en, credited ? '\n' : undefined), TYPE.lead),
    credited && text(labelled(say('Motif', 'Reason'), credited.reason), TYPE.body),
    replacement && text(say(replacement.fr, replacement.en, '\n'), TYPE.body),
  ]);
}

function paymentPanel(snapshot: BillingSnapshot, say: Say): Block {
  const isDue = awaitsPayment(snapshot);
  const { fr, en } = snapshot.credited
    ? {
        fr: 'Montant déduit de la facture, ou remboursé si elle est déjà réglée',
        en: 'Deducted from the invoice, or refunded if it is already paid',
      }
    : settlementOf(snapshot);
  const account = [
    // Repeated from the totals, which may be on the previous page.
    isDue && labelled(say('Montant', 'Amount'), formatMoney(amountDue(snapshot))),
    labelled('IBAN', formatIban(snapshot.seller.iban)),
    isDue && labelled(say('Référence du virement', 'Reference'), snapshot.number),
  ];
  const instructions = stack(
    [text(say(fr, en, '\n'), TYPE.strong), lines(account, isDue ? TYPE.body : TYPE.detail)],
    GAP.line,
  );
  if (!isDue) return panel(instructions, COLORS.tint, GAP.panel);

  const hint = say('Scannez ce code avec votre application bancaire', 'Scan to pay', '\n');
  const columns = [
    { block: instructions },
    { block: text(hint, flushRight(TYPE.small)), width: 96 },
    {
      block: qrCode(sepaTransferOf(snapshot), 'Code QR du virement SEPA', QR_CODE_SIDE),
      width: QR_CODE_SIDE,
    },
  ];
  return panel(row(columns, GAP.cell, 'middle'), COLORS.tint, GAP.panel);
}

export function buildBillingLayout(
  snapshot: BillingSnapshot,
  logo: Uint8Array | null,
  { isPaidCopy = false }: { isPaidCopy?: boolean } = {},
): Layout {
  const { seller, buyer, mentions, number } = snapshot;
  const say = sayIn(buyer.language);
  const title = DOCUMENT_TITLES[snapshot.kind];
  const subjectBlock = buildSubject(snapshot, say);
  const facts = [
    labelled(say('Date d’émission', 'Issue date'), formatNumericDay(snapshot.issuedOn)),
    awaitsPayment(snapshot) &&
      labelled(say('Date d’échéance', 'Due date'), formatNumericDay(snapshot.dueOn)),
    ...sharedReferences(snapshot, say),
  ];
  return {
    title: `${title.fr} ${number}`,
    author: seller.name,
    createdAt: snapshot.issuedAt,
    footer: footer(seller, `${title.fr} ${number}`),
    sections: [
      letterhead({
        seller,
        logo,
        title: title.fr,
        subtitle: say('', `${title.en} `, '') + number,
        status: isPaidCopy && say('Duplicata acquitté', 'Copy, paid in full'),
        facts,
      }),
      sideBySide(sellerBlock(say('Émetteur', 'Supplier'), seller, say), buyerBlock(buyer, say)),
      subjectBlock && { block: subjectBlock, spaceBefore: GAP.section },
      ...billSections(snapshot, say),
      { block: paymentPanel(snapshot, say), spaceBefore: GAP.section, staysWithNext: true },
      smallPrint(
        [
          mentions.operationCategory,
          mentions.earlyPaymentDiscount,
          mentions.latePenalties,
          mentions.recoveryIndemnity,
          seller.insurance,
        ],
        say,
      ),
      ...carriageTerms(seller, say),
    ],
  };
}
