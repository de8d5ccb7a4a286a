import { formatDay } from '@vtc/core/calendar/format-dates';
import { reportDueOn } from '@vtc/core/platform/reporting-period';
import type { Transmission, TransmissionStatus } from '@vtc/core/platform/transmission';
import type { BadgeProps } from '../../ui/badge';

export const SCREEN_TITLE = 'Facturation électronique';

export const STATUS_BADGES: Record<TransmissionStatus, BadgeProps> = {
  waiting: { label: 'À transmettre', tone: 'muted' },
  sending: { label: 'En cours', tone: 'accent' },
  delayed: { label: 'Retardée', tone: 'warning' },
  unlisted: { label: 'Hors annuaire', tone: 'warning' },
  deposited: { label: 'Déposée', tone: 'positive' },
  received: { label: 'Reçue', tone: 'positive' },
  approved: { label: 'Approuvée', tone: 'positive' },
  disputed: { label: 'En litige', tone: 'warning' },
  refused: { label: 'Refusée', tone: 'danger' },
  rejected: { label: 'Rejetée', tone: 'danger' },
  cancelled: { label: 'Annulée', tone: 'muted' },
};

const ADVICE: Partial<Record<TransmissionStatus, string>> = {
  delayed: 'La plateforme ne répond pas. L’envoi reprendra tout seul : vous n’avez rien à faire.',
  unlisted:
    'Ce client n’est pas dans l’annuaire de la facturation électronique. Envoyez-lui le PDF : l’annuaire est consulté de nouveau chaque jour. Si son SIRET est faux, corrigez sa fiche, puis la facture.',
  disputed: 'Le client conteste cette facture. Contactez-le, puis émettez un avoir si besoin.',
  refused:
    'Le refus du client est définitif. Annulez la facture par un avoir total, puis refacturez si besoin.',
  rejected: 'La plateforme n’a pas accepté cet envoi. Vous pouvez le relancer.',
  cancelled: 'La facture n’a pas abouti et un avoir l’annule : il n’y a plus rien à transmettre.',
};

/** What happens next, or what the driver must do. */
export function adviceFor(transmission: Transmission): string | undefined {
  const { kind, status, invoiceId } = transmission;
  if (status === 'waiting' && !invoiceId)
    return `Envoi prévu le ${formatDay(reportDueOn(transmission))}.`;
  if (status === 'rejected' && kind === 'invoice')
    return `${ADVICE.rejected} Si l’erreur vient de la facture, corrigez-la.`;
  if (kind === 'creditNote' && (status === 'refused' || status === 'disputed'))
    return 'Contactez le client pour convenir de la suite à donner à cet avoir.';
  return ADVICE[status];
}
