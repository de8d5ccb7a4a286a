import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatMonth } from '@vtc/core/calendar/format-dates';
import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { MonthStepper } from '../../ui/month-stepper';
import { Notice } from '../../ui/notice';
import { useEarlierRideDay } from './use-rides-to-invoice';

interface InvoiceMonthPickerProps {
  month: CalendarDay;
  clientId?: Id;
  onChange(month: CalendarDay): void;
}

/** Steps through the months, and points to an earlier one that still has rides to invoice. */
export function InvoiceMonthPicker({
  month,
  clientId,
  onChange,
}: InvoiceMonthPickerProps): ReactNode {
  const earlierDay = useEarlierRideDay(month, clientId);
  return (
    <Stack gap="sm">
      <MonthStepper month={month} onChange={onChange} />
      {earlierDay && (
        <Notice
          tone="muted"
          action={{ label: 'Voir ce mois', onPress: () => onChange(earlierDay) }}
        >
          {`Il reste aussi des courses à facturer pour ${formatMonth(earlierDay)}.`}
        </Notice>
      )}
    </Stack>
  );
}
