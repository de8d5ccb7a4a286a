import { laterOf } from '@vtc/core/calendar/earlier-and-later';
import { type FranchiseGauge, isUnderFranchise } from '@vtc/core/declarations/franchise-gauge';
import { vatRegimeOn } from '@vtc/core/vat/vat-regime';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { useProfile, useToday } from '../profile/use-profile';
import { franchiseWording } from './wording';

/** Warns ahead of the thresholds and, once one is crossed, leads to the switch to VAT. */
export function FranchiseWarning({ gauge }: { gauge: FranchiseGauge }): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const warning = franchiseWording(gauge, today);
  if (!gauge.crossing) return gauge.isNear && <Notice tone="warning">{warning}</Notice>;

  // A driver who returned to the franchise after `vatFrom` owes VAT from the date of that return.
  const { vatFrom } = gauge.crossing;
  const since = laterOf(vatFrom, vatRegimeOn(profile.vatRegimes, today).since ?? vatFrom);
  if (!isUnderFranchise(profile, since)) {
    return <Notice tone="positive">{`${warning} Votre passage à la TVA est enregistré.`}</Notice>;
  }
  return (
    <Notice
      tone={since > today ? 'warning' : 'danger'}
      action={{ label: 'Passer à la TVA', onPress: () => navigate('VatRegime', { since }) }}
    >
      {warning}
    </Notice>
  );
}
