import { creditNoteRecords, creditNotes } from '../credit-notes/tables';
import { invoiceRecords, invoices } from '../invoices/tables';
import { paymentRecords, payments } from '../payments/tables';

/** Where the records that the ledger seals are kept. */
export const CHAINED_TABLES = [
  { kind: 'invoice', table: invoices, records: invoiceRecords },
  { kind: 'creditNote', table: creditNotes, records: creditNoteRecords },
  { kind: 'payment', table: payments, records: paymentRecords },
] as const;
