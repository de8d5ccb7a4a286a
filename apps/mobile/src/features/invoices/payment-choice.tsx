import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatShortDay } from '@vtc/core/calendar/format-dates';
import type { PaymentAtIssue } from '@vtc/core/contract/features/invoices';
import type { PaymentMethod } from '@vtc/core/payments/payment';
import type { ReactNode } from 'react';
import { Choice, type Option } from '../../ui/choice';
import { useToday } from '../profile/use-profile';

const METHOD_OPTIONS: Option<PaymentMethod | null>[] = [
  { value: null, label: 'À régler' },
  { value: 'card', label: 'Payée par carte' },
  { value: 'cash', label: 'Payée en espèces' },
  { value: 'transfer', label: 'Payée par virement' },
  { value: 'cheque', label: 'Payée par chèque' },
];

interface PaymentChoiceProps {
  value: PaymentAtIssue;
  onChange(value: PaymentAtIssue): void;
  /** Set for an invoice of one ride. If it is before today, it is offered as the payment date. */
  rideDay?: CalendarDay;
}

/** Whether an invoice is issued as already paid, by which method and on which date. */
export function PaymentChoice({ value, onChange, rideDay }: PaymentChoiceProps): ReactNode {
  const today = useToday();
  const pastRideDay = rideDay && rideDay < today ? rideDay : undefined;

  function selectMethod(paidWith: PaymentMethod | null): void {
    const isPaidInCar = paidWith === 'card' || paidWith === 'cash';
    onChange({ paidWith, paidOn: isPaidInCar ? pastRideDay : undefined });
  }

  return (
    <>
      <Choice
        label="Règlement"
        options={METHOD_OPTIONS}
        value={value.paidWith}
        onChange={selectMethod}
        scrolls
      />
      {value.paidWith && pastRideDay && (
        <Choice<CalendarDay | undefined>
          label="Date du paiement"
          options={[
            { value: pastRideDay, label: `Le ${formatShortDay(pastRideDay)}` },
            { value: undefined, label: 'Aujourd’hui' },
          ]}
          value={value.paidOn}
          onChange={(paidOn) => onChange({ ...value, paidOn })}
          scrolls
        />
      )}
    </>
  );
}
