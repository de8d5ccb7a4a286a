import { compact } from 'es-toolkit';
import { measureText, row, space, stack, type TextStyle, text } from '../page/blocks';
import { type Block, decorative, type Optional, type Tag, tagged } from '../page/box';
import type { Section } from '../page/paginate';
import { GAP, HAIRLINE, RULE, TYPE } from './theme';

export interface TableColumn<Item> {
  title: string;
  /** `content` fits the widest value, so that it never wraps. */
  width?: number | 'content';
  align?: TextStyle['align'];
  value(item: Item): string;
  /** In smaller type, under the value. */
  detail?(item: Item): string;
}

interface RowOptions<Item> {
  getStyle?(item: Item): TextStyle;
  /** True for a row that must not be the first of a page, such as a subtotal. */
  staysWithPrevious?(item: Item): boolean;
}

const CONTENT_COLUMN_PADDING = 5;

/** A section for each row. The header comes back on every page, and the last row leads what follows. */
export function table<Item>(
  parts: readonly Optional<TableColumn<Item>>[],
  items: readonly Item[],
  { getStyle = () => TYPE.body, staysWithPrevious = () => false }: RowOptions<Item> = {},
): Section[] {
  const columns = compact(parts);
  const tableTag: Tag = { type: 'Table' };
  const columnWidths = columns.map(resolveWidth);

  function resolveWidth({ width, title, value }: TableColumn<Item>): number | undefined {
    if (width !== 'content') return width;
    let maxWidth = measureText(title, TYPE.label);
    for (const item of items) {
      maxWidth = Math.max(maxWidth, measureText(value(item), getStyle(item)));
    }
    return maxWidth + CONTENT_COLUMN_PADDING;
  }

  function tableRow(type: 'TH' | 'TD', cellOf: (column: TableColumn<Item>) => Block): Block {
    const rowTag: Tag = { type: 'TR' };
    const cells = columns.map((column, index) => {
      const tags = [tableTag, rowTag, { type }];
      return { width: columnWidths[index], block: tagged(cellOf(column), tags) };
    });
    const padding = space(GAP.row);
    return stack([padding, row(cells, GAP.cell), padding, type === 'TH' ? RULE : HAIRLINE]);
  }

  function cellFor(item: Item, { value, detail, align }: TableColumn<Item>): Block {
    const main = text(value(item), getStyle(item), align);
    const note = detail?.(item);
    return note ? stack([main, text(note, TYPE.detail, align)]) : main;
  }

  const header = tableRow('TH', ({ title, align }) => text(title, TYPE.label, align));
  return [
    { block: header, spaceBefore: GAP.section - GAP.row, staysWithNext: true },
    ...items.map((item, index) => {
      const nextItem = items[index + 1];
      return {
        block: tableRow('TD', (column) => cellFor(item, column)),
        pageHeader: decorative(header),
        staysWithNext: nextItem === undefined || staysWithPrevious(nextItem),
      };
    }),
  ];
}
