import type { CalendarDay } from '../calendar/calendar-day';
import { formatDay, formatEnglishDay } from '../calendar/format-dates';
import { wallTimeAt } from '../calendar/time-zone';
import type { Language } from '../clients/client';
import type { Profile } from '../profile/profile';
import type { BookingOrder } from './order';

export type ReadyMessageKind = 'confirmed' | 'onMyWay' | 'arrived';

interface Ride {
  day: CalendarDay;
  time: string;
  pickup: string;
}

type Wording = Record<ReadyMessageKind, (ride: Ride) => string> & { vehicle: string };

const WORDING: Record<Language, Wording> = {
  fr: {
    confirmed: ({ day, time, pickup }) =>
      `Bonjour, votre course du ${formatDay(day)} à ${time} est confirmée.\nDépart : ${pickup}`,
    onMyWay: ({ time, pickup }) =>
      `Bonjour, je suis en route pour votre prise en charge de ${time}.\nDépart : ${pickup}`,
    arrived: ({ pickup }) => `Bonjour, je suis sur place et je vous attends.\nLieu : ${pickup}`,
    vehicle: 'Véhicule :',
  },
  en: {
    confirmed: ({ day, time, pickup }) =>
      `Hello, your ride on ${formatEnglishDay(day)} at ${time} is confirmed.\nPickup: ${pickup}`,
    onMyWay: ({ time, pickup }) =>
      `Hello, I am on my way for your ${time} pickup.\nPickup: ${pickup}`,
    arrived: ({ pickup }) =>
      `Hello, I have arrived and am waiting for you.\nMeeting point: ${pickup}`,
    vehicle: 'Car:',
  },
};

interface MessageFacts {
  order: Pick<BookingOrder, 'scheduledAt' | 'pickup'>;
  profile: Pick<Profile, 'timeZone' | 'vehicle' | 'legalName' | 'tradeName'>;
  language: Language;
}

export function readyMessage(
  kind: ReadyMessageKind,
  { order, profile, language }: MessageFacts,
): string {
  const wording = WORDING[language];
  const { vehicle, timeZone } = profile;
  return [
    wording[kind]({ ...wallTimeAt(order.scheduledAt, timeZone), pickup: order.pickup }),
    ...(vehicle ? [`${wording.vehicle} ${vehicle.model}, ${vehicle.plate}`] : []),
    profile.tradeName ?? profile.legalName,
  ].join('\n');
}
