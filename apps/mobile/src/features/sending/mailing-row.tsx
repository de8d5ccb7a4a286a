import { formatInstant } from '@vtc/core/calendar/format-dates';
import type { Mailing } from '@vtc/core/sending/mailing';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Row } from '../../ui/row';
import { useProfile } from '../profile/use-profile';

const BADGES: Record<Mailing['status'], BadgeProps> = {
  queued: { label: 'En cours', tone: 'accent' },
  sent: { label: 'Envoyé', tone: 'positive' },
  refused: { label: 'Non distribué', tone: 'danger' },
  failed: { label: 'Échec', tone: 'danger' },
  dropped: { label: 'Annulé', tone: 'muted' },
};

const TITLES = { document: 'E-mail', reminder: 'E-mail de relance' };

export function MailingRow({ mailing }: { mailing: Mailing }): ReactNode {
  const { purpose, automatic, recipient, status, statusAt } = mailing;
  return (
    <Row
      title={automatic ? `${TITLES.reminder} automatique` : TITLES[purpose]}
      detail={`${formatInstant(statusAt, useProfile().timeZone)}\n${recipient}`}
      trailing={<Badge {...BADGES[status]} />}
    />
  );
}
