import { type CalendarDay, periodOf } from '@vtc/core/calendar/calendar-day';
import { type ReactNode, useState } from 'react';
import { DayField } from '../../forms/date-fields';
import { Choice } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { MonthStepper } from '../../ui/month-stepper';
import type { Export } from './use-export';

const SPANS = [
  { value: 'month', label: 'Un mois' },
  { value: 'range', label: 'Une période' },
] as const;
type Span = (typeof SPANS)[number]['value'];

export function PeriodFields({ form, period, setPeriod }: Omit<Export, 'zip'>): ReactNode {
  const [span, setSpan] = useState<Span>('month');
  const pickMonth = (day: CalendarDay): void => setPeriod(periodOf(day, 'month'));

  function pickSpan(picked: Span): void {
    setSpan(picked);
    if (picked === 'month') pickMonth(period.to);
  }

  return (
    <Stack>
      <Choice<Span> label="Étendue de l’export" options={SPANS} value={span} onChange={pickSpan} />
      {span === 'month' ? (
        <MonthStepper month={period.from} onChange={pickMonth} />
      ) : (
        <>
          <DayField control={form.control} name="from" label="Du" />
          <DayField control={form.control} name="to" label="Au" />
        </>
      )}
    </Stack>
  );
}
