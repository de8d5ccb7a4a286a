import { type CalendarDay, shiftDay } from '@vtc/core/calendar/calendar-day';
import { formatPeriod, type PeriodUnit } from '@vtc/core/calendar/format-period';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';

const STEPS = {
  month: { months: 1, previous: 'Mois précédent', next: 'Mois suivant' },
  quarter: { months: 3, previous: 'Trimestre précédent', next: 'Trimestre suivant' },
  year: { months: 12, previous: 'Année précédente', next: 'Année suivante' },
};

interface PeriodStepperProps {
  unit: PeriodUnit;
  /** Any day of the period. */
  day: CalendarDay;
  onChange(day: CalendarDay): void;
}

export function PeriodStepper({ unit, day, onChange }: PeriodStepperProps): ReactNode {
  const { months, previous, next } = STEPS[unit];
  const step = (direction: 1 | -1): void => onChange(shiftDay(day, { months: direction * months }));
  return (
    <Inline spread>
      <IconButton label={previous} icon={ChevronLeft} onPress={() => step(-1)} />
      <Text variant="strong" aria-live="polite">
        {formatPeriod(day, unit)}
      </Text>
      <IconButton label={next} icon={ChevronRight} onPress={() => step(1)} />
    </Inline>
  );
}
