import { creditNoteRoutes, NewCreditNote } from '@vtc/core/contract/features/credit-notes';
import { billCredit } from '@vtc/core/credit-notes/bill-credit';
import { creditable } from '@vtc/core/credit-notes/split-credit';
import type { Bill, Invoice } from '@vtc/core/invoices/invoice';
import type { Cents } from '@vtc/core/money/cents';
import { type ServerAction, useServerAction } from '../../data/use-server-action';
import { amountAsTyped } from '../../forms/typed-values';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { replaceScreen } from '../../navigation/navigate';
import { typedBill } from '../invoices/typed-bill';

interface Checked {
  credit: Bill;
  reason: string;
}

interface CreditNoteForm {
  form: DraftForm<Record<keyof Checked, string>, Checked>;
  /** The credit note that the amount typed so far would give. */
  preview: Bill | undefined;
  issue: ServerAction<Checked>;
}

export function useCreditNoteForm(
  invoice: Invoice,
  initialGross: Cents = creditable(invoice),
): CreditNoteForm {
  const credit = typedBill((gross) => billCredit(invoice, gross));
  const form = useDraftForm(
    // The key includes `credited`, so a draft whose credit note was issued is not resumed.
    `credit-note.${invoice.id}.${invoice.credited}`,
    NewCreditNote.pick({ reason: true }).extend({ credit }),
    { credit: amountAsTyped(initialGross), reason: '' },
  );
  const issue = useServerAction(
    creditNoteRoutes.issueCreditNote,
    ({ credit: { gross }, reason }: Checked, id) => ({
      body: { id, invoiceId: invoice.id, gross, reason },
    }),
    {
      onDone: form.draft.forget,
      navigateOnDone: ({ id }) => replaceScreen('CreditNote', { creditNoteId: id }),
    },
  );
  return { form, issue, preview: credit.safeParse(form.watch('credit')).data };
}
