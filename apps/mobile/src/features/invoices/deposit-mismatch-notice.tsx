import type { Problem } from '@vtc/core/contract/problems';
import { creditable } from '@vtc/core/credit-notes/split-credit';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { isLiveDeposit } from '@vtc/core/invoices/standing';
import { cents } from '@vtc/core/money/cents';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';

interface DepositMismatchProps {
  /** A refusal of `leftToBill`. */
  problem: Problem;
  deposits: Invoice[];
}

/** Opens the credit note that resolves `problem`: the excess, or else the whole deposit. */
function openCreditNote(problem: Problem, deposit: Invoice): void {
  const gross =
    problem.code === 'deposits_above_price'
      ? cents(Math.min(problem.excess, creditable(deposit)))
      : undefined;
  navigate('CreditNoteEditor', { invoiceId: deposit.id, gross });
}

export function DepositMismatchNotice({ problem, deposits }: DepositMismatchProps): ReactNode {
  const deposit = deposits.findLast(isLiveDeposit);
  const action = deposit && {
    label: 'Émettre un avoir',
    onPress: () => openCreditNote(problem, deposit),
  };
  return (
    <Notice tone="danger" action={action}>
      {problem.detail}
    </Notice>
  );
}
