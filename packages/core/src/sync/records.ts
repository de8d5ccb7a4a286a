import { z } from 'zod';
import { Client } from '../clients/client';
import { CreditNote } from '../credit-notes/credit-note';
import { OutsideTakings } from '../declarations/outside-takings';
import { TaxSettings } from '../declarations/tax-settings';
import { FlatFare } from '../flat-fares/flat-fare';
import { Handover } from '../handovers/handover';
import { Id } from '../identifiers/id';
import { Invoice } from '../invoices/invoice';
import { BookingOrder } from '../orders/order';
import { Payment } from '../payments/payment';
import { Transmission } from '../platform/transmission';
import { Profile } from '../profile/profile';
import { Quote } from '../quotes/quote';
import { Mailing } from '../sending/mailing';

/** Every kind of record that a driver's phone mirrors. */
const RECORDS = {
  profile: Profile,
  client: Client,
  order: BookingOrder,
  flatFare: FlatFare,
  quote: Quote,
  handover: Handover,
  invoice: Invoice,
  creditNote: CreditNote,
  payment: Payment,
  mailing: Mailing,
  transmission: Transmission,
  taxSettings: TaxSettings,
  outsideTakings: OutsideTakings,
};

export type RecordKind = keyof typeof RECORDS;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORDS)[Kind]>;

/** A record as it now stands on the server; null once it has been deleted. */
export interface Change<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  id: Id;
  record: RecordOf<Kind> | null;
}

export const Change = z.union(
  Object.entries(RECORDS).map(([kind, record]) =>
    z.object({ kind: z.literal(kind), id: Id, record: record.nullable() }),
  ),
) as z.ZodType<Change>;
