import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { Instant } from '../calendar/instant';
import { Id } from '../identifiers/id';
import { Cents } from '../money/cents';

const ReportKind = z.enum(['salesReport', 'paymentsReport']);
export type ReportKind = z.infer<typeof ReportKind>;

const TransmissionStatus = z.enum([
  /** For its turn, the end of its period, or the deposit of its invoice. */
  'waiting',
  'sending',
  /** The platform does not answer. */
  'delayed',
  /** The buyer has no address in the directory. */
  'unlisted',
  'deposited',
  'received',
  'approved',
  'disputed',
  /** By the buyer. */
  'refused',
  /** By a platform. */
  'rejected',
  /** Its invoice did not get through, and has been credited in full. */
  'cancelled',
]);
export type TransmissionStatus = z.infer<typeof TransmissionStatus>;

/** One thing that the approved platform must be given, and how far it has got. */
export const Transmission = z.object({
  /** That of the invoice or credit note, if it carries one. */
  id: Id,
  kind: z.enum(['invoice', 'creditNote', 'payment', ...ReportKind.options]),
  /** The invoice that is sent, credited or paid. Null for a report. */
  invoiceId: Id.nullable(),
  /** The number of the document that is sent or paid. Null for a report. */
  documentNumber: z.string().nullable(),
  /** A report's period. For the other kinds, both are the day of issue or of payment. */
  from: CalendarDay,
  to: CalendarDay,
  /** Below zero for money that goes back to clients. */
  gross: Cents,
  /** Whether it replaces a report that the platform has accepted. */
  isCorrection: z.boolean(),
  status: TransmissionStatus,
  reason: z.string().nullable(),
  depositedAt: Instant.nullable(),
});
export type Transmission = z.infer<typeof Transmission>;

export const DELIVERED_STATUSES: TransmissionStatus[] = [
  'deposited',
  'received',
  'approved',
  'disputed',
];
export const FAILED_STATUSES: TransmissionStatus[] = ['unlisted', 'refused', 'rejected'];
export const ATTENTION_STATUSES: TransmissionStatus[] = [...FAILED_STATUSES, 'disputed', 'delayed'];

/** A buyer's refusal is final: the invoice is credited, and another is issued. */
export function canRetry({ status }: Transmission): boolean {
  return status === 'unlisted' || status === 'rejected';
}
