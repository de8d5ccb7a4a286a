import type { PaymentMethod } from '@vtc/core/payments/payment';
import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';
import type { ReactNode } from 'react';
import { DayInput } from '../../forms/date-fields';
import { Choice, type Option } from '../../ui/choice';
import { useToday } from '../profile/use-profile';
import type { PaymentSelection } from './use-payment-at-issue';

const OTHER_METHODS = (['cash', 'transfer', 'cheque'] as const).map(
  (value): Option<PaymentMethod> => ({ value, label: PAYMENT_METHOD_LABELS[value] }),
);

/** Whether an invoice is issued as already paid, by which method and on which date. */
export function PaymentChoice({ payment, selectMethod, selectDay }: PaymentSelection): ReactNode {
  const today = useToday();
  const { paidWith, paidOn = today } = payment;
  const otherMethod = paidWith === 'card' ? null : paidWith;

  return (
    <>
      <Choice<PaymentMethod | null>
        label="Règlement"
        options={[
          { value: null, label: 'À régler' },
          { value: 'card', label: 'Payée par carte' },
          { value: otherMethod ?? 'cash', label: 'Payée autrement' },
        ]}
        value={paidWith}
        onChange={selectMethod}
        layout="segmented"
      />
      {otherMethod && (
        <Choice
          label="Moyen de paiement"
          options={OTHER_METHODS}
          value={otherMethod}
          onChange={selectMethod}
          layout="segmented"
        />
      )}
      {paidWith && (
        <DayInput label="Date du paiement" prefix="Payée le" value={paidOn} onChange={selectDay} />
      )}
    </>
  );
}
