import { formatInstant } from '../calendar/format-dates';
import type { TimeZone } from '../calendar/time-zone';
import type { Notification } from '../notifications/notification';
import type { Handover, HandoverStatus } from './handover';

const YOURS_AGAIN = 'Elle est de nouveau à votre charge.';

type Message = [title: string, body: string];

/** On an accepted handover, `needsAttention` means that the other driver edited the ride. */
function describeAccepted({ side, needsAttention, partnerName }: Handover, when: string): Message {
  if (side === 'partner')
    return ['Course modifiée', `${partnerName} a modifié la course. Prise en charge le ${when}.`];
  if (needsAttention)
    return [
      'Course modifiée',
      `${partnerName} a changé l’heure, le trajet ou le prix de la course du ${when}.`,
    ];
  return ['Course acceptée', `${partnerName} assure votre course du ${when}.`];
}

/** What the other driver, or the clock, last did to a handover. */
export function handoverNews(handover: Handover, zone: TimeZone): Notification {
  const { status, orderId, partnerName: name } = handover;
  const when = formatInstant(handover.ride.scheduledAt, zone);
  const editWarning = handover.changeSummary ? ' Elle avait été modifiée\u00a0: vérifiez-la.' : '';
  const news: Record<HandoverStatus, Message> = {
    pending: ['Course proposée', `${name} vous propose une course le ${when}.`],
    accepted: describeAccepted(handover, when),
    refused: ['Course refusée', `${name} a refusé la course du ${when}. ${YOURS_AGAIN}`],
    withdrawn: ['Proposition retirée', `${name} a repris sa course du ${when}.`],
    expired: [
      'Course sans réponse',
      `${name} n’a pas répondu pour la course du ${when}. ${YOURS_AGAIN}`,
    ],
    cancelled: ['Course annulée', `${name} a annulé la course du ${when}.`],
    returned: [
      'Course rendue',
      `${name} n’assure plus la course du ${when}. ${YOURS_AGAIN}${editWarning}`,
    ],
  };
  const [title, body] = news[status];
  return { title, body, opens: orderId ? { kind: 'order', id: orderId } : { kind: 'inbox' } };
}
