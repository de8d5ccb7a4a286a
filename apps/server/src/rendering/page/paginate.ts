import { minBy, partition, sumBy, takeWhile } from 'es-toolkit';
import { type Block, type Box, type Mark, move } from './box';

/** A block in the flow of pages. It stays whole, unless it `splits` or is taller than a page. */
export interface Section {
  block: Block;
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  startsPage?: boolean;
  splits?: boolean;
  staysWithNext?: boolean;
  /** Printed first on any page that this section opens, like a table's header. */
  pageHeader?: Block;
}

interface Frame {
  width: number;
  height: number;
}

interface MeasuredSection {
  section: Section;
  box: Box;
}

const MIN_SPACING_SCALE = 0.5;

/** About three lines: the least of a split section that is worth starting at the foot of a page. */
const SHORTEST_START = 40;

/** The marks that fit in `room`, and the rest as a box of its own. */
function cut({ height, marks }: Box, room: number): [Mark[], Box | undefined] {
  const [fitting, rest] = partition(marks, (mark) => mark.y + mark.height <= room);
  const first = minBy(rest, (mark) => mark.y);
  return [fitting, first && { height: height - first.y, marks: move(rest, 0, -first.y) }];
}

/**
 * The factor on `spaceBefore` that fits `sections` on one page of `pageHeight`.
 * Returns 1 if they already fit, or if the factor would be below MIN_SPACING_SCALE.
 */
function computeSpacingScale(sections: readonly MeasuredSection[], pageHeight: number): number {
  const spacing = sumBy(sections, ({ section }) => section.spaceBefore ?? 0);
  const contentHeight = sumBy(sections, ({ box }) => box.height);
  if (contentHeight + spacing <= pageHeight) return 1;
  // One spare point absorbs floating-point error.
  const scale = (pageHeight - contentHeight - 1) / spacing;
  return scale >= MIN_SPACING_SCALE ? scale : 1;
}

export function paginate(sections: readonly Section[], frame: Frame): Mark[][] {
  const laidOut = sections.map((section) => {
    const box = section.block(frame.width);
    const splits = section.splits || box.height > frame.height - SHORTEST_START;
    return { section, box, start: splits ? Math.min(box.height, SHORTEST_START) : box.height };
  });
  const leadingSections = takeWhile(laidOut, ({ section }) => !section.startsPage);
  const spacingScale = computeSpacingScale(leadingSections, frame.height);
  const pages: Mark[][] = [[]];
  let y = 0;

  function getSpaceBefore(index: number): number {
    const spaceBefore = sections[index]?.spaceBefore ?? 0;
    return index < leadingSections.length ? spaceBefore * spacingScale : spaceBefore;
  }

  function place(box: Box, pageHeader?: Block): void {
    const [fitting, rest] = cut(box, frame.height - y);
    pages.at(-1)?.push(...move(fitting, 0, y));
    y += box.height;
    if (!rest) return;
    turnPage(pageHeader);
    place(rest, pageHeader);
  }

  function turnPage(pageHeader?: Block): void {
    pages.push([]);
    y = 0;
    if (pageHeader) place(pageHeader(frame.width));
  }

  function roomNeededFrom(index: number): number {
    const next = laidOut[index];
    if (!next) return 0;
    const { staysWithNext } = next.section;
    return getSpaceBefore(index) + next.start + (staysWithNext ? roomNeededFrom(index + 1) : 0);
  }

  for (const [index, { section, box }] of laidOut.entries()) {
    const needsPage = section.startsPage || y + roomNeededFrom(index) > frame.height;
    if (y > 0 && needsPage) turnPage(section.pageHeader);
    else y += getSpaceBefore(index);
    place(box, section.pageHeader);
  }
  return pages;
}
