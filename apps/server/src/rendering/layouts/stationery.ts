import type { Seller } from '@vtc/core/documents/parties';
import { formatSiret } from '@vtc/core/identifiers/siret';
import type { Wording } from '@vtc/core/law/wording';
import { compact } from 'es-toolkit';
import { BASELINE, measureText, row, space, stack, type TextStyle, text } from '../page/blocks';
import type { Block, Optional } from '../page/box';
import { picture } from '../page/figures';
import type { Section } from '../page/paginate';
import type { Layout } from '../page/write-pdf';
import { flushRight, GAP, HAIRLINE, TYPE } from './theme';
import type { Say } from './words';

const LOGO_FRAME: [number, number] = [170, 52];
const BRAND_WIDTH = 200;
const LONGEST_LARGE_TITLE = 24;

interface Heading {
  seller: Seller;
  logo: Uint8Array | null;
  title: string;
  subtitle: string;
  /** In bold under the subtitle, such as « Duplicata acquitté ». */
  status?: Optional<string>;
  /** Dates and references, one to a line. */
  facts: readonly Optional<string>[];
}

const onTitleBaseline = (content: string, style: TextStyle): Block =>
  stack([space((TYPE.title.size - style.size) * BASELINE), text(content, style)]);

export function letterhead({ seller, logo, title, subtitle, status, facts }: Heading): Section {
  const name = seller.tradeName ?? seller.name;
  const brand = logo ? picture(logo, name, LOGO_FRAME) : onTitleBaseline(name, TYPE.brand);
  const heading = stack([
    title.length > LONGEST_LARGE_TITLE
      ? onTitleBaseline(title, { ...flushRight(TYPE.heading), role: 'H1' })
      : text(title, flushRight(TYPE.title)),
    text(subtitle, flushRight(TYPE.lead)),
    status && text(status, flushRight(TYPE.lead)),
    space(GAP.line),
    lines(facts, flushRight(TYPE.detail)),
  ]);
  return { block: row([{ block: brand, width: BRAND_WIDTH }, { block: heading }], GAP.cell) };
}

export function lines(parts: readonly Optional<string>[], style: TextStyle): Optional<Block> {
  const content = compact(parts).join('\n');
  return content && text(content, style);
}

export function captioned(caption: string, ...blocks: Optional<Block>[]): Block {
  return stack([text(caption, TYPE.label), HAIRLINE, stack(blocks, GAP.line / 2)], GAP.line);
}

export function sideBySide(left: Block, right: Block): Section {
  return { block: row([{ block: left }, { block: right }], GAP.column), spaceBefore: GAP.section };
}

export function smallPrint(mentions: readonly Optional<Wording>[], say: Say): Section {
  const paragraphs = compact(mentions).map(({ fr, en }) => text(say(fr, en), TYPE.small));
  return { block: stack(paragraphs), spaceBefore: GAP.panel };
}

/** Every page names the seller and the document, so that it can be read on its own. */
export function footer(seller: Seller, documentName: string): Layout['footer'] {
  const register = seller.tradeRegister ?? `SIRET ${formatSiret(seller.siret)}`;
  const nonBreakingRegister = register.replace(/ (?=\d)/g, '\u00a0');
  const identity = text(
    [seller.name, seller.legalStatus, nonBreakingRegister].join(', '),
    TYPE.small,
  );
  const formatPageLabel = (page: number, pageCount: number): string =>
    `${documentName} – page ${page}/${pageCount}`;
  // The width is the same on every page, because the footer's height is measured once.
  const pageLabelWidth = measureText(formatPageLabel(9999, 9999), TYPE.small);
  return (page, pageCount) => {
    const pageLabel = text(formatPageLabel(page, pageCount), flushRight(TYPE.small));
    const line = row([{ block: identity }, { block: pageLabel, width: pageLabelWidth }], GAP.line);
    return stack([HAIRLINE, line], GAP.line);
  };
}
