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

/** In place: a block makes new marks each time that it is laid out, so they have one owner. */
export function move(marks: Mark[], right: number, down: number): Mark[] {
  for (const mark of marks) {
    mark.x += right;
    mark.y += down;
  }
  return marks;
}

export function tagged(block: Block, tags: readonly Tag[]): Block {
  return (width) => {
    const box = block(width);
    for (const mark of box.marks) mark.tags = tags;
    return box;
  };
}

/** For what repeats on each page, and that a screen reader should skip. */
export const decorative = (block: Block): Block => tagged(block, []);
