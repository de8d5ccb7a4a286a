import { compact, sumBy } from 'es-toolkit';
import type { Weight } from '../text/face';
import { drawLine, widthOf } from '../text/runs';
import { wrap } from '../text/wrap';
import { type Block, type Mark, move, type Optional, type Tag } from './box';

const LINE_HEIGHT = 1.45;
/** Below the top of a line, as a share of the type size. */
export const BASELINE = 1.08;

export interface TextStyle {
  size: number;
  color: string;
  weight?: Weight;
  align?: 'left' | 'right';
  role?: Tag['type'];
}

export interface Column {
  block: Block;
  /** Columns with no width share what the others leave. */
  width?: number;
}

export function text(content: string, style: TextStyle, align = style.align): Block {
  const { size, color, weight = 'regular', role = 'P' } = style;
  const height = size * LINE_HEIGHT;
  const tags = [{ type: role }];
  return (width) => {
    const marks = wrap(content, weight, width / size).map(
      (line, index): Mark => ({
        x: align === 'right' ? width - line.width * size : 0,
        y: index * height,
        height,
        color,
        tags,
        paint: (pdf, x, y) =>
          drawLine(pdf, line.text, weight, { x, baseline: y + size * BASELINE, size }),
      }),
    );
    return { height: marks.length * height, marks };
  };
}

/** The width of the longest line of `content`, in points. Rounded up, so that `text` does not wrap. */
export function measureText(content: string, { size, weight = 'regular' }: TextStyle): number {
  const lineWidths = content.split('\n').map((line) => widthOf(line, weight) * size);
  return Math.floor(Math.max(...lineWidths)) + 1;
}

/** A band of colour across the whole width: a rule when it is thin. */
export function band(height: number, color: string): Block {
  return (width) => {
    const paint: Mark['paint'] = (pdf, x, y) => pdf.rect(x, y, width, height).fill();
    return { height, marks: [{ x: 0, y: 0, height, color, tags: [], paint }] };
  };
}

export const space =
  (height: number): Block =>
  () => ({ height, marks: [] });

export function stack(blocks: readonly Optional<Block>[], gap = 0): Block {
  return (width) => {
    const marks: Mark[] = [];
    let y = 0;
    for (const block of compact(blocks)) {
      const box = block(width);
      marks.push(...move(box.marks, 0, y));
      y += box.height + gap;
    }
    return { height: Math.max(0, y - gap), marks };
  };
}

export function row(
  parts: readonly Optional<Column>[],
  gap = 0,
  align: 'top' | 'middle' | 'bottom' = 'top',
): Block {
  const columns = compact(parts);
  const taken = sumBy(columns, (column) => (column.width ?? 0) + gap) - gap;
  const flexible = columns.filter((column) => column.width === undefined).length;
  const shareOfSlack = { top: 0, middle: 0.5, bottom: 1 }[align];
  return (available) => {
    let end = 0;
    const boxes = columns.map(({ block, width = (available - taken) / flexible }) => {
      const x = end;
      end += width + gap;
      return { x, box: block(width) };
    });
    const height = Math.max(0, ...boxes.map(({ box }) => box.height));
    const marks: Mark[] = [];
    for (const { x, box } of boxes) {
      marks.push(...move(box.marks, x, (height - box.height) * shareOfSlack));
    }
    return { height, marks };
  };
}

export function panel(block: Block, color: string, padding: number): Block {
  return (width) => {
    const inside = block(width - 2 * padding);
    const { height, marks } = band(inside.height + 2 * padding, color)(width);
    return { height, marks: [...marks, ...move(inside.marks, padding, padding)] };
  };
}
