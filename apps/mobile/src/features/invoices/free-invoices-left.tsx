import { FREE_INVOICES_PER_MONTH } from '@vtc/core/premium/free-tier';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { useFreeInvoicesLeft } from './use-free-invoices-left';

export function FreeInvoicesLeft(): ReactNode {
  const left = useFreeInvoicesLeft();
  if (left === null) return null;
  return (
    <Text variant="small" color="muted" align="center">
      {left > 0
        ? `Il vous reste ${countOf(left, 'facture gratuite', 'factures gratuites')} sur ${FREE_INVOICES_PER_MONTH} ce mois-ci.`
        : `Vos ${FREE_INVOICES_PER_MONTH} factures gratuites du mois sont utilisées. La suivante demande Premium.`}
    </Text>
  );
}
