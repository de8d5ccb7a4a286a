import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatShortDay } from '@vtc/core/calendar/format-dates';
import type { PaymentAtIssue } from '@vtc/core/contract/features/invoices';
import type { PaymentMethod } from '@vtc/core/payments/payment';
import type { ReactNode } from 'react';
import { Choice, type Option } from '../../ui/choice';
import { useToday } from '../profile/use-profile';

const OTHER_METHODS: Option<PaymentMethod>[] = [
  { value: 'cash', label: 'En espèces' },
  { value: 'transfer', label: 'Par virement' },
  { value: 'cheque', label: 'Par chèque' },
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
  const otherMethod = value.paidWith === 'card' ? null : value.paidWith;

  function selectMethod(paidWith: PaymentMethod | null): void {
    const isPaidInCar = paidWith === 'card' || paidWith === 'cash';
    onChange({ paidWith, paidOn: isPaidInCar ? pastRideDay : undefined });
  }

  return (
    <>
      <Choice<PaymentMethod | null>
        label="Règlement"
        options={[
          { value: null, label: 'À régler' },
          { value: 'card', label: 'Payée par carte' },
          { value: otherMethod ?? 'cash', label: 'Payée autrement' },
        ]}
        value={value.paidWith}
        onChange={selectMethod}
        scrolls
      />
      {otherMethod && (
        <Choice
          label="Moyen de paiement"
          options={OTHER_METHODS}
          value={otherMethod}
          onChange={selectMethod}
          scrolls
        />
      )}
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
