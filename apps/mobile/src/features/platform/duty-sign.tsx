import { formatDay } from '@vtc/core/calendar/format-dates';
import { E_INVOICE_RECEPTION_STARTS_ON, E_INVOICING_STARTS_ON } from '@vtc/core/law/e-reporting';
import type { ReactNode } from 'react';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { useToday } from '../profile/use-profile';

export function DutySign(): ReactNode {
  const lead = useToday() < E_INVOICING_STARTS_ON ? 'À partir du' : 'Depuis le';
  return (
    <Sign>
      <Text variant="heading">
        {lead} {formatDay(E_INVOICING_STARTS_ON)}
      </Text>
      <Text>
        Un PDF par e-mail ne suffit plus pour facturer une entreprise. Vos factures et vos ventes
        passent par une plateforme agréée par l’État.
      </Text>
      <Text variant="caption">
        {`Depuis le ${formatDay(E_INVOICE_RECEPTION_STARTS_ON)}, il vous en faut déjà une pour recevoir les factures de vos fournisseurs.`}
      </Text>
    </Sign>
  );
}
