import { yearOf } from '@vtc/core/calendar/calendar-day';
import { isUnderFranchise } from '@vtc/core/declarations/franchise-gauge';
import type { ReactNode } from 'react';
import { useNote } from '../../data/use-note';
import { navigate } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { useProfile, useToday } from '../profile/use-profile';
import { FranchiseWarning } from './franchise-warning';
import { useTaxStanding } from './use-tax-standing';
import { franchiseWording } from './wording';

function ThresholdNews(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const gauge = useTaxStanding().data?.gauge;
  const [lastRead, markRead] = useNote<string>('declarations.newsRead');
  if (!gauge) return null;

  const { crossing, isNear } = gauge;
  if (crossing && crossing.vatFrom <= today) return <FranchiseWarning gauge={gauge} />;
  const news = `${yearOf(today)} ${crossing ? 'crossed' : 'near'}`;
  const matters = crossing ? isUnderFranchise(profile, crossing.vatFrom) : isNear;
  if (!matters || lastRead === news) return null;

  function open(): void {
    markRead(news);
    navigate('Declarations');
  }
  return (
    <Notice action={{ label: 'Voir mes seuils', onPress: open }}>
      {franchiseWording(gauge, today)}
    </Notice>
  );
}

/** For Accueil. A warning ahead goes once it is read; VAT that is already due stays until the switch. */
export function FranchiseNotice(): ReactNode {
  return isUnderFranchise(useProfile(), useToday()) && <ThresholdNews />;
}
