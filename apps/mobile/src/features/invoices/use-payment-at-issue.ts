import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { PaymentAtIssue } from '@vtc/core/contract/features/invoices';
import type { PaymentMethod } from '@vtc/core/payments/payment';
import { useState } from 'react';
import { useToday } from '../profile/use-profile';

export interface PaymentSelection {
  /** An undefined `paidOn` means today. */
  payment: PaymentAtIssue;
  selectMethod(method: PaymentMethod | null): void;
  selectDay(day: CalendarDay): void;
}

/** A card or cash payment defaults to `rideDay` if that is past, as it was made in the car. */
export function usePaymentAtIssue(rideDay: CalendarDay | undefined): PaymentSelection {
  const today = useToday();
  const [paidWith, selectMethod] = useState<PaymentMethod | null>(null);
  const [selectedDay, selectDay] = useState<CalendarDay>();
  const isPaidInCar = paidWith === 'card' || paidWith === 'cash';
  const defaultDay = isPaidInCar && rideDay && rideDay < today ? rideDay : undefined;
  return { payment: { paidWith, paidOn: selectedDay ?? defaultDay }, selectMethod, selectDay };
}
