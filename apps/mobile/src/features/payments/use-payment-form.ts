import { paymentRoutes } from '@vtc/core/contract/features/payments';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { ZERO } from '@vtc/core/money/cents';
import { parseAmount } from '@vtc/core/money/parse-amount';
import { payable, refundable } from '@vtc/core/payments/payment-limits';
import { xor } from 'es-toolkit/array/xor';
import { type ServerAction, useServerAction } from '../../data/use-server-action';
import { amountAsTyped } from '../../forms/typed-values';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { useToast } from '../../ui/toast';
import { useToday } from '../profile/use-profile';
import {
  allocatePayment,
  amongInvoices,
  type CheckedPayment,
  type Shares,
  type TypedPayment,
  totalOf,
  typedPayment,
} from './typed-payment';

const KINDS = {
  payment: { route: paymentRoutes.recordPayment, limitOf: payable, done: 'Paiement enregistré' },
  refund: {
    route: paymentRoutes.recordRefund,
    limitOf: refundable,
    done: 'Remboursement enregistré',
  },
};
export type EntryKind = keyof typeof KINDS;

interface PaymentForm {
  form: DraftForm<TypedPayment, CheckedPayment>;
  record: ServerAction<CheckedPayment>;
  /** How the amount typed so far would be split. */
  allocations: Shares;
  /** Ticks or unticks an invoice, and proposes the new total unless the driver typed an amount. */
  toggle(invoiceId: Id): void;
}

export function usePaymentForm(kind: EntryKind, invoices: Invoice[]): PaymentForm {
  const { route, limitOf, done } = KINDS[kind];
  const today = useToday();
  const toast = useToast();
  const invoiceIds = invoices.map(({ id }) => id);
  const dues = invoices.map((invoice) => ({ invoiceId: invoice.id, amount: limitOf(invoice) }));

  // The key includes the balance, so a draft whose payment was recorded is not resumed.
  const draftKey = `${kind}.${invoiceIds.join()}.${totalOf(dues)}`;
  const proposedAmount = amountAsTyped(totalOf(dues));
  const initialValues = {
    invoiceIds,
    amount: proposedAmount,
    proposedAmount,
    paidOn: today,
    method: 'transfer' as const,
  };
  const form = useDraftForm(draftKey, typedPayment(dues, today), initialValues, {
    pinnedField: 'paidOn',
  });
  const record = useServerAction(
    route,
    (entry: CheckedPayment, id) => ({ body: { ...entry, id } }),
    {
      onDone() {
        form.draft.forget();
        toast(done);
      },
      navigateOnDone: goBack,
    },
  );

  function toggle(invoiceId: Id): void {
    const tickedIds = xor(form.getValues('invoiceIds'), [invoiceId]);
    form.setValue('invoiceIds', tickedIds);
    const amountText = form.getValues('amount');
    if (amountText === '' || amountText === form.getValues('proposedAmount')) {
      const tickedTotal = amountAsTyped(totalOf(amongInvoices(dues, tickedIds)));
      form.setValue('proposedAmount', tickedTotal);
      form.setValue('amount', tickedTotal);
    }
    if (form.formState.isSubmitted) void form.trigger(['invoiceIds', 'amount']);
  }

  const amount = parseAmount(form.watch('amount')).unwrapOr(ZERO);
  const allocations = allocatePayment(amount, amongInvoices(dues, form.watch('invoiceIds')));
  return { form, record, allocations, toggle };
}
