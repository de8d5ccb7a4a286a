import type { ReactNode } from 'react';

export interface DatePickerProps {
  /** A `date` is `2027-01-07` and a `time` is `14:30`. Neither belongs to a time zone. */
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
  /** The value as the app draws it. Tapping it opens the platform's picker. */
  children: ReactNode;
}
