import { z } from 'zod';

const YEAR_EXPECTED = 'Indiquez une année, par exemple 2027.';

/** One of the files that a driver must be able to show for a calendar year. */
export const YearlyBook = z.object({
  kind: z.enum(['receiptsPdf', 'receiptsCsv', 'ledgerArchive']),
  year: z.int(YEAR_EXPECTED).min(1900, YEAR_EXPECTED).max(2900, YEAR_EXPECTED),
});
export type YearlyBook = z.infer<typeof YearlyBook>;

export const YEARLY_BOOK_FILES = {
  receiptsPdf: { stem: 'livre-des-recettes', extension: 'pdf', mimeType: 'application/pdf' },
  receiptsCsv: { stem: 'livre-des-recettes', extension: 'csv', mimeType: 'text/csv' },
  ledgerArchive: { stem: 'archive-du-registre', extension: 'zip', mimeType: 'application/zip' },
} as const;

export function yearlyBookFileName({ kind, year }: YearlyBook): string {
  const { stem, extension } = YEARLY_BOOK_FILES[kind];
  return `${stem}-${year}.${extension}`;
}
