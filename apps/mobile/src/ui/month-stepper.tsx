import { type CalendarDay, shiftDay } from '@vtc/core/calendar/calendar-day';
import { formatMonth } from '@vtc/core/calendar/format-dates';
import { upperFirst } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';

interface MonthStepperProps {
  /** Any of its days. */
  month: CalendarDay;
  onChange(month: CalendarDay): void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactNode {
  const step = (months: number): void => onChange(shiftDay(month, { months }));
  return (
    <Inline spread>
      <IconButton label="Mois précédent" icon={ChevronLeft} onPress={() => step(-1)} />
      <Text variant="strong" aria-live="polite">
        {upperFirst(formatMonth(month))}
      </Text>
      <IconButton label="Mois suivant" icon={ChevronRight} onPress={() => step(1)} />
    </Inline>
  );
}
