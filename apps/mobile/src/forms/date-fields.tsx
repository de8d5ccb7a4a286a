import { CalendarDay, yearOf } from '@vtc/core/calendar/calendar-day';
import { formatShortDay } from '@vtc/core/calendar/format-dates';
import type { WallTime } from '@vtc/core/calendar/time-zone';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { DatePickerProps } from '../ports/date-picker';
import { usePorts } from '../session/contexts';
import { InputBox } from '../ui/input';
import { Inline, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { Field, type FieldProps } from './field';

const dayInWords = (day: CalendarDay): string => `${formatShortDay(day)} ${yearOf(day)}`;

function Picked({
  isInvalid,
  children,
  ...picker
}: DatePickerProps & { isInvalid?: boolean }): ReactNode {
  const { DatePicker } = usePorts();
  return (
    <DatePicker {...picker}>
      <InputBox icon={picker.mode === 'date' ? Calendar : Clock} isInvalid={isInvalid}>
        <Text>{children}</Text>
      </InputBox>
    </DatePicker>
  );
}

interface DayInputProps {
  label: string;
  /** Shown before the date. */
  prefix: string;
  value: CalendarDay;
  onChange(value: CalendarDay): void;
}

/** A date picker for use outside a form. */
export function DayInput({ label, prefix, value, onChange }: DayInputProps): ReactNode {
  return (
    <Picked
      mode="date"
      label={label}
      value={value}
      onChange={(day) => onChange(CalendarDay.catch(value).parse(day))}
    >
      {`${prefix} ${dayInWords(value)}`}
    </Picked>
  );
}

/** Holds a `CalendarDay`. */
export function DayField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
}: FieldProps<Typed, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Picked
        mode="date"
        label={label}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      >
        {dayInWords(field.value)}
      </Picked>
    </Field>
  );
}

/** Holds a `WallTime`, which `pickedMoment` turns into an instant. */
export function MomentField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
}: FieldProps<Typed, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { day, time }: WallTime = field.value;
  const isInvalid = fieldState.invalid;
  const currentYear = new Date(usePorts().clock.now()).getUTCFullYear();
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Inline wrap>
        <Stack grow minWidth={175}>
          <Picked
            mode="date"
            label="Date"
            value={day}
            isInvalid={isInvalid}
            onChange={(picked) => field.onChange({ day: picked, time })}
          >
            {yearOf(day) === currentYear ? formatShortDay(day) : dayInWords(day)}
          </Picked>
        </Stack>
        <Stack grow minWidth={100}>
          <Picked
            mode="time"
            label="Heure"
            value={time}
            isInvalid={isInvalid}
            onChange={(picked) => field.onChange({ day, time: picked })}
          >
            {time}
          </Picked>
        </Stack>
      </Inline>
    </Field>
  );
}
