/** Invoices and credit notes draw on one series, so together they leave no gap. */
export const NUMBERING = {
  invoice: { prefix: 'F', series: 'invoice' },
  creditNote: { prefix: 'A', series: 'invoice' },
  order: { prefix: 'BC', series: 'order' },
  quote: { prefix: 'D', series: 'quote' },
} as const;
export type NumberedKind = keyof typeof NUMBERING;

export interface DocumentNumber {
  /** `F-2027-0001` */
  number: string;
  year: number;
  sequence: number;
}

export function documentNumber(kind: NumberedKind, year: number, sequence: number): DocumentNumber {
  const number = `${NUMBERING[kind].prefix}-${year}-${String(sequence).padStart(4, '0')}`;
  return { number, year, sequence };
}

export function readDocumentNumber(number: string): Omit<DocumentNumber, 'number'> {
  const [, year, sequence] = number.split('-');
  return { year: Number(year), sequence: Number(sequence) };
}
