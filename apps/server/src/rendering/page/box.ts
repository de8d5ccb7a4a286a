import type { Pdf } from '../text/face';

/** A node of the structure that screen readers follow. Marks that hold the same object share it. */
export interface Tag {
  type: 'H1' | 'H2' | 'P' | 'Table' | 'TR' | 'TH' | 'TD' | 'Figure';
  alt?: string;
}

/** One line of text, rule or picture. Lengths are in points, from the top left corner. */
export interface Mark {
  x: number;
  y: number;
  height: number;
  color: string;
  /** From the outermost in. A decoration has none. */
  tags: readonly Tag[];
  paint(pdf: Pdf, x: number, y: number): void;
}

export interface Box {
  height: number;
  marks: Mark[];
}

/** Content that lays itself out in the width that it is given. */
export type Block = (width: number) => Box;

/** Lets a list of parts say `condition && part`. */
export type Optional<Part> = Part | false | '' | null | undefined;

export function moved(marks: readonly Mark[], right: number, down: number): Mark[] {
  return marks.map((mark) => ({ ...mark, x: mark.x + right, y: mark.y + down }));
}

export function retagged(block: Block, change: (tags: readonly Tag[]) => readonly Tag[]): Block {
  return (width) => {
    const { height, marks } = block(width);
    const retag = (mark: Mark): Mark => ({ ...mark, tags: change(mark.tags) });
    return { height, marks: marks.map((mark) => (mark.tags.length > 0 ? retag(mark) : mark)) };
  };
}

/** For what repeats on each page, and that a screen reader should skip. */
export const decorative = (block: Block): Block => retagged(block, () => []);
