import { formatInstant } from '../calendar/format-dates';
import type { TimeZone } from '../calendar/time-zone';
import type { Notification } from '../notifications/notification';
import type { Handover, HandoverStatus } from './handover';

const YOURS_AGAIN = 'Elle est de nouveau à votre charge.';

/** What the other driver, or the clock, last did to a handover. */
export function handoverNews(handover: Handover, zone: TimeZone): Notification {
  const { side, status, orderId, partnerName: name } = handover;
  const when = formatInstant(handover.ride.scheduledAt, zone);
  const news: Record<HandoverStatus, [title: string, body: string]> = {
    pending: ['Course proposée', `${name} vous propose une course le ${when}.`],
    accepted:
      side === 'sender'
        ? ['Course acceptée', `${name} assure votre course du ${when}.`]
        : ['Course modifiée', `${name} a modifié une course. Prise en charge le ${when}.`],
    refused: ['Course refusée', `${name} a refusé la course du ${when}. ${YOURS_AGAIN}`],
    withdrawn: ['Proposition retirée', `${name} a repris sa course du ${when}.`],
    expired: [
      'Course sans réponse',
      `${name} n’a pas répondu pour la course du ${when}. ${YOURS_AGAIN}`,
    ],
    cancelled: ['Course annulée', `${name} a annulé la course du ${when}.`],
    returned: ['Course rendue', `${name} n’assure plus la course du ${when}. ${YOURS_AGAIN}`],
  };
  const [title, body] = news[status];
  return { title, body, opens: orderId ? { kind: 'order', id: orderId } : { kind: 'inbox' } };
}
