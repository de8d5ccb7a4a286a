import type { Notification } from '../notifications/notification';
import { subjectOf } from './subject';
import type { Transmission, TransmissionStatus } from './transmission';

const TITLES: Partial<Record<TransmissionStatus, string>> = {
  unlisted: 'Client absent de l’annuaire',
  disputed: 'Contestation du client',
  refused: 'Refus du client',
  rejected: 'Rejet de la plateforme',
};

/** The reason stays out of it: a buyer's comment may name a passenger. */
export function failureNotification(transmission: Transmission): Notification | null {
  const { status, invoiceId } = transmission;
  const title = TITLES[status];
  if (!title) return null;
  return {
    title,
    body: `${subjectOf(transmission)}\u00a0: touchez pour savoir quoi faire.`,
    opens: invoiceId ? { kind: 'invoice', id: invoiceId } : { kind: 'platform' },
  };
}
