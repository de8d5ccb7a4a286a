import { type CalendarDay, yearOf } from '@vtc/core/calendar/calendar-day';
import type { FranchiseGauge } from '@vtc/core/declarations/franchise-gauge';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { AmountRow } from '../../ui/fact';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useToday } from '../profile/use-profile';

interface FranchiseSectionProps {
  gauge: FranchiseGauge;
  startedOn: CalendarDay | null;
}

export function FranchiseSection({ gauge, startedOn }: FranchiseSectionProps): ReactNode {
  const year = yearOf(useToday());
  const { turnover, previousTurnover, base, upper, isNear } = gauge;
  const toneBelowUpper = isNear ? 'warning' : 'accent';
  return (
    <Section title="Franchise de TVA">
      <Card>
        <AmountRow label={`Encaissé en ${year}`} amount={turnover} isTotal />
        <ProgressBar
          label="Part du seuil majoré atteinte"
          share={turnover / upper}
          tone={turnover > upper ? 'danger' : toneBelowUpper}
        />
        <AmountRow label="Seuil" amount={base} />
        <AmountRow label="Seuil majoré" amount={upper} />
        <AmountRow label={`Encaissé en ${year - 1}`} amount={previousTurnover} />
        <Text variant="caption" color="muted">
          Au-delà du seuil, la TVA commence le 1er janvier suivant. Au-delà du seuil majoré, le jour
          même. Vos recettes de plateformes comptent aussi.
          {startedOn &&
            yearOf(startedOn) === year &&
            ' La première année, les seuils sont réduits au prorata de vos jours d’activité.'}
        </Text>
      </Card>
    </Section>
  );
}
