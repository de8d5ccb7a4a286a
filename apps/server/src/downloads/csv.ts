import { type Cents, cents } from '@vtc/core/money/cents';
import { formatDecimal } from '@vtc/core/money/format-money';
import { type Options, stringify } from 'csv-stringify/sync';

/** The only numbers are amounts. Anything else is given as text. */
type Cell = string | Cents | null;

/** Each heading, in order, with the way to its cell. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

const FRENCH_EXCEL: Options = {
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: {
    number(amount) {
      const value = formatDecimal(cents(amount));
      // The guard against formulas would turn a negative amount into text. Per-cell options are slow.
      return amount < 0 ? { value, escape_formulas: false } : value;
    },
  },
};

/** A file that French Excel opens with a double click, written one page of rows at a time. */
export async function* csvFile<Row>(
  columns: Columns<Row>,
  pages: AsyncIterable<Row[]> | Iterable<Row[]>,
): AsyncGenerator<string> {
  const cells = Object.values(columns);
  yield stringify([Object.keys(columns)], { ...FRENCH_EXCEL, bom: true });
  for await (const rows of pages) {
    yield stringify(
      rows.map((row) => cells.map((cellOf) => cellOf(row))),
      FRENCH_EXCEL,
    );
  }
}
