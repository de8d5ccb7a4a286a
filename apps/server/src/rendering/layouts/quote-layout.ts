import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import { instant } from '@vtc/core/calendar/instant';
import { chargesVat } from '@vtc/core/documents/legal-mentions';
import type { QuoteSnapshot } from '@vtc/core/documents/quote-snapshot';
import { formatMoney } from '@vtc/core/money/format-money';
import { panel, space, stack, text } from '../page/blocks';
import type { Layout } from '../page/write-pdf';
import { billSections, sharedReferences } from './bill';
import { carriageTerms } from './carriage-terms';
import { buyerBlock, sellerBlock } from './parties';
import { footer, letterhead, sideBySide, smallPrint } from './stationery';
import { COLORS, GAP, TYPE } from './theme';
import { labelled, sayIn } from './words';

const ROOM_TO_SIGN = 44;

export function quoteLayout(quote: QuoteSnapshot, logo: Uint8Array | null): Layout {
  const { seller, buyer, mentions, number } = quote;
  const say = sayIn(buyer.language);
  const facts = [
    labelled('Date', formatNumericDay(quote.issuedOn)),
    labelled(say('Valable jusqu’au', 'Valid until'), formatNumericDay(quote.validUntil)),
    ...sharedReferences(quote, say),
    say('Devis gratuit', 'Free quote'),
  ];
  // Repeated from the totals, which may be on the previous page.
  const price = formatMoney(quote.gross) + (chargesVat(quote) ? ` ${say('TTC', 'incl. VAT')}` : '');
  const agreement = stack([
    text(labelled(say('Bon pour accord', 'Agreed and accepted'), price), TYPE.strong),
    text(say('Date et signature du client', 'Date and signature'), TYPE.detail),
    space(ROOM_TO_SIGN),
  ]);
  return {
    title: `Devis ${number}`,
    author: seller.name,
    createdAt: instant(quote.issuedOn),
    footer: footer(seller, `Devis ${number}`),
    sections: [
      letterhead({ seller, logo, title: say('Devis', 'Quote'), subtitle: number, facts }),
      sideBySide(sellerBlock(say('Émetteur', 'Supplier'), seller, say), buyerBlock(buyer, say)),
      ...billSections(quote, say),
      {
        block: panel(agreement, COLORS.tint, GAP.panel),
        spaceBefore: GAP.section,
        staysWithNext: true,
      },
      smallPrint([mentions.latePenalties, mentions.recoveryIndemnity, seller.insurance], say),
      ...carriageTerms(seller, say),
    ],
  };
}
