import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { ReactNode } from 'react';
import { PeriodStepper } from './period-stepper';

interface MonthStepperProps {
  /** Any of its days. */
  month: CalendarDay;
  onChange(month: CalendarDay): void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactNode {
  return <PeriodStepper unit="month" day={month} onChange={onChange} />;
}
