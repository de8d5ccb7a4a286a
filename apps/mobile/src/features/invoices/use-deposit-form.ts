import { invoiceRoutes, type PaymentAtIssue } from '@vtc/core/contract/features/invoices';
import { billDeposit } from '@vtc/core/invoices/bill-deposit';
import type { Bill } from '@vtc/core/invoices/invoice';
import type { Cents } from '@vtc/core/money/cents';
import type { BookingOrder } from '@vtc/core/orders/order';
import { z } from 'zod';
import { type ServerAction, useServerAction } from '../../data/use-server-action';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { replaceScreen } from '../../navigation/navigate';
import { useProfile } from '../profile/use-profile';
import { typedBill } from './typed-bill';

interface DepositForm {
  form: DraftForm<{ deposit: string }, { deposit: Bill }>;
  /** The invoice that the amount typed so far would give. */
  preview: Bill | undefined;
  issue: ServerAction<PaymentAtIssue>;
}

export function useDepositForm(order: BookingOrder, left: Bill): DepositForm {
  const profile = useProfile();
  const deposit = typedBill((gross) => billDeposit(order, profile, { gross, left }));
  // The key includes `left.gross`, so a draft whose deposit was issued is not resumed.
  const draftKey = `deposit.${order.id}.${left.gross}`;
  const form = useDraftForm(draftKey, z.object({ deposit }), { deposit: '' });
  const issue = useServerAction(
    invoiceRoutes.issueDepositInvoice,
    (fields: PaymentAtIssue & { gross: Cents }, id) => ({
      body: { ...fields, id, orderId: order.id },
    }),
    {
      onDone: form.draft.forget,
      navigateOnDone: ({ id }) => replaceScreen('Invoice', { invoiceId: id }),
    },
  );

  function run(payment: PaymentAtIssue): void {
    void form.handleSubmit((checked) => issue.run({ gross: checked.deposit.gross, ...payment }))();
  }
  return { form, preview: deposit.safeParse(form.watch('deposit')).data, issue: { ...issue, run } };
}
