import { isInvoiceable } from '@vtc/core/orders/invoiceable';
import type { BookingOrder } from '@vtc/core/orders/order';
import { allows } from '@vtc/core/orders/order-life';
import type { ReactNode } from 'react';
import { useNow } from '../../data/use-now';
import { navigate } from '../../navigation/navigate';
import { usePorts } from '../../session/contexts';
import { Button } from '../../ui/button';
import { GuardedButton } from '../../ui/guarded-button';
import { ProblemNotice } from '../../ui/notice';
import { InvoiceAction } from '../invoices/invoice-action';
import { useOrderStep } from './use-order-step';

const STEP_LABELS = {
  confirm: 'Confirmer la course',
  complete: 'Terminer la course',
  restore: 'Rétablir la course',
};

const nextStepOf = (order: BookingOrder): keyof typeof STEP_LABELS | undefined =>
  (['confirm', 'complete', 'restore'] as const).find((type) => allows(order, type));

export const hasNextStep = (order: BookingOrder): boolean =>
  Boolean(order.invoiceId ?? nextStepOf(order)) || allows(order, 'invoice');

function StepButton({ order }: { order: BookingOrder }): ReactNode {
  const { clock } = usePorts();
  const step = useOrderStep(order);
  const type = nextStepOf(order);
  if (!type) return null;
  return (
    <>
      <ProblemNotice problem={step.problem} />
      <GuardedButton
        key={type}
        label={STEP_LABELS[type]}
        variant={type === 'confirm' ? 'primary' : 'secondary'}
        isPending={step.isPending}
        onPress={() => step.run(type === 'confirm' ? { type, bookedAt: clock.now() } : { type })}
      />
    </>
  );
}

/** The one main action of an order, which follows it through its life. */
export function NextStep({ order }: { order: BookingOrder }): ReactNode {
  const now = useNow();
  const { invoiceId } = order;
  if (invoiceId)
    return <Button label="Voir la facture" onPress={() => navigate('Invoice', { invoiceId })} />;
  return isInvoiceable(order, now) ? <InvoiceAction order={order} /> : <StepButton order={order} />;
}
