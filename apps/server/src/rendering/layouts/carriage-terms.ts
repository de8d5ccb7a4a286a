import type { Seller } from '@vtc/core/documents/parties';
import { compact } from 'es-toolkit';
import { stack, text } from '../page/blocks';
import type { Section } from '../page/paginate';
import { GAP, RULE, TYPE } from './theme';
import type { Say } from './words';

/** `3. Paiement` or `Article 3 – Paiement`: short, numbered, and not a sentence. */
const HEADING = /^(\d+[.)]|article \d+).{1,60}[^.;,]$/i;

function clauseSections(clause: string): Section[] {
  return clause.split('\n').map((line, index) => {
    const isHeading = HEADING.test(line.trim());
    return {
      block: text(line.trim(), isHeading ? TYPE.strong : TYPE.body),
      spaceBefore: index === 0 || isHeading ? GAP.cell : GAP.line / 2,
      staysWithNext: isHeading && index === 0,
      splits: true,
    };
  });
}

/** The terms, on a page of their own, and the mediator whom they refer to. */
export function carriageTerms({ carriageTerms: terms, mediator }: Seller, say: Say): Section[] {
  const title = say('Conditions générales de transport', 'Conditions of carriage');
  const clauses = compact([
    ...terms.split(/\n\s*\n/),
    mediator && say(mediator.fr, mediator.en, '\n'),
  ]);
  const sections = clauses.flatMap(clauseSections);
  return [
    { block: stack([text(title, TYPE.heading), RULE], GAP.line), startsPage: true },
    // A list of short numbered clauses looks like a run of headings, which no page could hold.
    ...sections.map((section, index) =>
      sections[index + 1]?.staysWithNext ? { ...section, staysWithNext: false } : section,
    ),
  ];
}
