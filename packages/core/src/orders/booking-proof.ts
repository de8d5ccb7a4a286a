import { compact } from 'es-toolkit/array/compact';
import { err, ok, type Result } from 'neverthrow';
import { formatDay, formatInstant } from '../calendar/format-dates';
import type { Instant } from '../calendar/instant';
import type { Client, Language } from '../clients/client';
import type { Refusal } from '../contract/problems';
import { formatPhone } from '../identifiers/phone';
import { formatSiret, sirenOf } from '../identifiers/siret';
import { legalNameOf } from '../law/seller-mentions';
import type { Profile } from '../profile/profile';
import type { BookingOrder } from './order';
import { isBookedAhead, isCancelled, statusForbids } from './order-life';
import { orderReference } from './order-reference';

export const PROOF_TITLE = {
  fr: 'Justificatif de réservation préalable',
  en: 'Proof of prior booking',
};

export const PROOF_LEGAL_BASIS =
  'Articles L. 3120-2 et R. 3120-2 du code des transports, arrêté du 6 août 2025';

export const CLIENT_UNREACHABLE_WARNING =
  'Sans le téléphone du client, vous devrez permettre à l’agent de le joindre sans délai.';

/** The seven items that the order of 6 August 2025 requires, in its order. */
const LABELS = {
  operator: { fr: 'Exploitant', en: 'Operator' },
  vtcRegistration: { fr: 'Inscription au registre des VTC', en: 'VTC register number' },
  siren: { fr: 'SIREN', en: 'Company number' },
  client: { fr: 'Client', en: 'Client' },
  bookedAt: { fr: 'Date et heure de la réservation', en: 'Booked on' },
  scheduledAt: { fr: 'Date et heure de la prise en charge', en: 'Pickup time' },
  pickup: { fr: 'Lieu de la prise en charge', en: 'Pickup place' },
};

export interface ProofItem {
  key: keyof typeof LABELS;
  label: Record<Language, string>;
  value: string;
  details: string[];
}

export interface BookingProof {
  reference: string;
  items: ProofItem[];
  /** No phone for the client or the passenger: the driver is warned, and the proof still stands. */
  isClientUnreachable: boolean;
}

interface ProofFacts {
  order: BookingOrder;
  client: Pick<Client, 'name' | 'phone'>;
  profile: Profile;
}

type NoProof = Refusal<'order_status_forbids' | 'not_booked_ahead'>;

/** Whether this driver has a prior booking to show. A ride that a partner took is theirs to prove. */
export function checkProvable(order: BookingOrder): Result<BookingOrder, NoProof> {
  const status = isCancelled(order) ? 'cancelled' : order.status;
  if (status === 'draft' || status === 'cancelled' || status === 'handed_accepted') {
    return err(statusForbids({ ...order, status }));
  }
  return isBookedAhead(order) ? ok(order) : err({ code: 'not_booked_ahead' });
}

function item(key: ProofItem['key'], value: string, ...details: (string | null)[]): ProofItem {
  return { key, label: LABELS[key], value, details: compact(details) };
}

function operatorItem(profile: Profile): ProofItem {
  const { address, phone, email } = profile;
  const place = `${address.street}, ${address.postcode} ${address.city}`;
  return item('operator', legalNameOf(profile), place, formatPhone(phone), email);
}

function clientItem({ order, client }: ProofFacts): ProofItem {
  const { passengerName, handover } = order;
  const passengerPhone = order.passengerPhone && formatPhone(order.passengerPhone);
  // A subcontractor bills the other driver, but the person who booked is the one in the car.
  if (handover?.side === 'partner' && handover.subcontracted && passengerName) {
    return item('client', passengerName, passengerPhone);
  }
  const passenger = compact([passengerName, passengerPhone]);
  return item(
    'client',
    client.name,
    client.phone && formatPhone(client.phone),
    passenger.length > 0 ? `Passager : ${passenger.join(', ')}` : null,
  );
}

export function bookingProof(
  facts: ProofFacts,
): Result<BookingProof, NoProof | Refusal<'vtc_registration_missing'>> {
  const { order, client, profile } = facts;
  const when = (moment: Instant): string => formatInstant(moment, profile.timeZone, formatDay);
  const moves = order.previousTimes.map((time) => `Auparavant prévue le ${when(time)}`);

  return checkProvable(order).andThen(() => {
    if (!profile.vtcRegistration) return err({ code: 'vtc_registration_missing' } as const);
    return ok({
      reference: orderReference(order),
      items: [
        operatorItem(profile),
        item('vtcRegistration', profile.vtcRegistration),
        item('siren', formatSiret(sirenOf(profile.siret))),
        clientItem(facts),
        item('bookedAt', when(order.bookedAt)),
        item('scheduledAt', when(order.scheduledAt), ...moves),
        item('pickup', order.pickup),
      ],
      isClientUnreachable: !client.phone && !order.passengerPhone,
    });
  });
}
