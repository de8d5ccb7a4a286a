import type { Instant } from '../calendar/instant';
import { DELIVERED_STATUSES, type Transmission, type TransmissionStatus } from './transmission';

/** What the buyer, or the buyer's platform, says of an invoice or a credit note. */
export interface LifecycleEvent {
  documentNumber: string;
  at: Instant;
  /** As AFNOR XP Z12-012 numbers them. */
  code: string;
  reasonCode: string | null;
  comment: string | null;
}

type Standing = Pick<Transmission, 'status' | 'reason'>;

const STATUSES: Partial<Record<string, TransmissionStatus>> = {
  202: 'received',
  203: 'received',
  204: 'received',
  205: 'approved',
  207: 'disputed',
  210: 'refused',
  211: 'approved',
  213: 'rejected',
};

const REASONS = new Map([
  ['ADR_ERR', 'Adresse de facturation électronique erronée'],
  ['CALCUL_ERR', 'Erreur de calcul'],
  ['CMD_ERR', 'Numéro de commande incorrect ou manquant'],
  ['DEST_ERR', 'Erreur de destinataire'],
  ['DOUBLE_FACT', 'Prestation déjà facturée'],
  ['DOUBLON', 'Facture en double'],
  ['EMMET_INC', 'Émetteur inconnu'],
  ['MONTANTTOTAL_ERR', 'Montant total erroné'],
  ['NON_CONFORME', 'Mention légale manquante'],
  ['TRANSAC_INC', 'Prestation inconnue'],
  ['TX_TVA_ERR', 'Taux de TVA erroné'],
]);

function reasonOf({ reasonCode, comment }: LifecycleEvent): string | null {
  const parts = new Set([reasonCode && REASONS.get(reasonCode), comment]);
  return [...parts].filter(Boolean).join(' – ') || null;
}

function applyEvent(standing: Standing, event: LifecycleEvent): Standing {
  const status = STATUSES[event.code];
  if (!status || !DELIVERED_STATUSES.includes(standing.status)) return standing;
  // Two platforms relay the events, so a receipt may come after the buyer's answer.
  if (status === 'received' && standing.status !== 'deposited') return standing;
  return { status, reason: reasonOf(event) };
}

/** Where a document stands after these events, oldest first. Reading them again changes nothing. */
export function standingAfter(
  { status, reason, depositedAt }: Transmission,
  events: readonly LifecycleEvent[],
): Standing {
  // Events from before the deposit are about an earlier attempt.
  return events
    .filter(({ at }) => depositedAt !== null && at >= depositedAt)
    .reduce(applyEvent, { status, reason });
}
