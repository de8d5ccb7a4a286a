import { routes } from '@vtc/core/contract/routes';
import { formatReferralCode } from '@vtc/core/referrals/referral';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../data/use-server-query';
import { navigate } from '../../navigation/navigate';
import { Row } from '../../ui/row';
import { PremiumBadge } from '../premium/premium-badge';
import { usePremium } from '../premium/use-premium';
import { earnedMonthsInWords } from './earned-months';

export function ReferralRow(): ReactNode {
  const { isPremium } = usePremium();
  const standing = useServerQuery(routes.getReferralStanding, {}, { keep: true }).data;
  const own = useServerQuery(routes.getReferralCode, isPremium ? {} : null, { keep: true }).data;
  const details = compact([
    own && `Code ${formatReferralCode(own.code)}`,
    standing && earnedMonthsInWords(standing.monthsEarned),
  ]);
  return (
    <Row
      title="Parrainage"
      detail={details.join('\n')}
      trailing={!isPremium && <PremiumBadge />}
      onPress={() => navigate('Referral')}
    />
  );
}
