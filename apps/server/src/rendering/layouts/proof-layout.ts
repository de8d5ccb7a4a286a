import type { ProofEntry, ProofSnapshot } from '@vtc/core/documents/proof-snapshot';
import { PROOF_LEGAL_BASIS, PROOF_TITLE } from '@vtc/core/orders/booking-proof';
import { row, stack, text } from '../page/blocks';
import type { Section } from '../page/paginate';
import type { Layout } from '../page/write-pdf';
import { carriageTerms } from './carriage-terms';
import { footer, letterhead, lines, smallPrint } from './stationery';
import { GAP, HAIRLINE, RULE, TYPE } from './theme';
import { type Say, sayIn } from './words';

const LABEL_WIDTH = 160;

function entries(title: string, items: readonly ProofEntry[], say: Say): Section[] {
  const heading = stack([text(title, TYPE.label), RULE], GAP.line);
  const rows = items.map(({ label, value, details }) => {
    const name = text(say(label.fr, label.en, '\n'), { ...TYPE.detail, size: TYPE.body.size });
    const content = stack([text(value, TYPE.strong), lines(details, TYPE.body)]);
    const line = row([{ block: name, width: LABEL_WIDTH }, { block: content }], GAP.cell);
    return { block: stack([line, HAIRLINE], GAP.row), spaceBefore: GAP.row };
  });
  return [{ block: heading, spaceBefore: GAP.section, staysWithNext: true }, ...rows];
}

export function proofLayout(proof: ProofSnapshot, logo: Uint8Array | null): Layout {
  const { seller, reference } = proof;
  const say = sayIn(proof.language);
  const subtitle = `Bon de commande ${reference}`;
  const rideSections = entries(say('Course', 'Journey'), proof.ride, say);
  return {
    title: `${PROOF_TITLE.fr} ${reference}`,
    author: seller.name,
    createdAt: proof.bookedAt,
    footer: footer(seller, subtitle),
    sections: [
      letterhead({
        seller,
        logo,
        title: PROOF_TITLE.fr,
        subtitle,
        facts: [say('', PROOF_TITLE.en, '')],
      }),
      ...entries(say('Réservation', 'Booking'), proof.items, say),
      ...rideSections.slice(0, -1),
      // The last entry moves with the legal notes, which would otherwise be alone on a page.
      ...rideSections.slice(-1).map((section) => ({ ...section, staysWithNext: true })),
      { block: text(PROOF_LEGAL_BASIS, TYPE.label), spaceBefore: GAP.section, staysWithNext: true },
      { ...smallPrint([seller.insurance, seller.mediator], say), spaceBefore: GAP.line },
      ...carriageTerms(seller, say),
    ],
  };
}
