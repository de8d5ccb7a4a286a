import type { Client } from '@vtc/core/clients/client';
import { siretVerification, vatVerification } from '@vtc/core/clients/verification';
import type { BadgeProps } from '../../ui/badge';

interface VerificationBadge extends BadgeProps {
  advice: string;
}

/** What is amiss with a company's numbers, if anything: the worst first. */
export function verificationBadge(client: Client): VerificationBadge | null {
  const [siret, vatNumber] = [siretVerification(client), vatVerification(client)];
  if (siret === 'rejected') {
    return {
      label: 'SIRET introuvable',
      tone: 'danger',
      advice:
        'Le registre des entreprises ne connaît pas le SIRET de ce client. Corrigez-le avant de facturer.',
    };
  }
  if (vatNumber === 'rejected') {
    return {
      label: 'TVA inconnue',
      tone: 'danger',
      advice:
        'Le registre européen (VIES) ne connaît pas le numéro de TVA de ce client. Vérifiez-le auprès de lui.',
    };
  }
  if (siret === 'missing') {
    return {
      label: 'Sans SIRET',
      tone: 'warning',
      advice: 'Ajoutez le SIRET de cette entreprise : il doit figurer sur ses factures.',
    };
  }
  if (siret === 'pending' || vatNumber === 'pending') {
    return {
      label: 'Non vérifié',
      tone: 'warning',
      advice: `Vérification indisponible. Le ${siret === 'pending' ? 'SIRET' : 'numéro de TVA'} sera vérifié automatiquement.`,
    };
  }
  return null;
}
