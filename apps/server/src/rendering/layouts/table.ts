import { compact } from 'es-toolkit';
import { row, space, stack, type TextStyle, text } from '../page/blocks';
import { type Block, decorative, type Optional, type Tag, tagged } from '../page/box';
import type { Section } from '../page/paginate';
import { GAP, HAIRLINE, RULE, TYPE } from './theme';

export interface TableColumn<Item> {
  title: string;
  width?: number;
  align?: TextStyle['align'];
  value(item: Item): string;
  /** In smaller type, under the value. */
  detail?(item: Item): string;
}

/** A section for each row. The header comes back on every page, and the last row leads what follows. */
export function table<Item>(
  parts: readonly Optional<TableColumn<Item>>[],
  items: readonly Item[],
  styleOf: (item: Item) => TextStyle = () => TYPE.body,
): Section[] {
  const columns = compact(parts);
  const tableTag: Tag = { type: 'Table' };

  function tableRow(type: 'TH' | 'TD', cellOf: (column: TableColumn<Item>) => Block): Block {
    const rowTag: Tag = { type: 'TR' };
    const cells = columns.map((column) => {
      const tags = [tableTag, rowTag, { type }];
      return { width: column.width, block: tagged(cellOf(column), tags) };
    });
    const padding = space(GAP.row);
    return stack([padding, row(cells, GAP.cell), padding, type === 'TH' ? RULE : HAIRLINE]);
  }

  function cellFor(item: Item, { value, detail, align }: TableColumn<Item>): Block {
    const main = text(value(item), styleOf(item), align);
    const note = detail?.(item);
    return note ? stack([main, text(note, TYPE.detail, align)]) : main;
  }

  const header = tableRow('TH', ({ title, align }) => text(title, TYPE.label, align));
  return [
    { block: header, spaceBefore: GAP.section - GAP.row, staysWithNext: true },
    ...items.map((item, index) => ({
      block: tableRow('TD', (column) => cellFor(item, column)),
      pageHeader: decorative(header),
      staysWithNext: index === items.length - 1,
    })),
  ];
}
