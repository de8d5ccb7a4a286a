import { MOST_REFERRAL_MONTHS, type ReferralStanding } from '@vtc/core/referrals/referral';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export const earnedMonthsInWords = (months: number): string =>
  `${countOf(months, 'mois gagné', 'mois gagnés')} sur ${MOST_REFERRAL_MONTHS}`;

export function EarnedMonths({ monthsEarned, pendingReferrals }: ReferralStanding): ReactNode {
  return (
    <Card>
      <Text variant="heading">{earnedMonthsInWords(monthsEarned)}</Text>
      <ProgressBar label="Mois gagnés" share={monthsEarned / MOST_REFERRAL_MONTHS} />
      {pendingReferrals > 0 && monthsEarned < MOST_REFERRAL_MONTHS && (
        <Text>{countOf(pendingReferrals, 'parrainage')} en attente</Text>
      )}
      <Text variant="caption" color="muted">
        Vos mois gagnés sont mis de côté. Ils commencent dès que votre abonnement prend fin.
      </Text>
    </Card>
  );
}
