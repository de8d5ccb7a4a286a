import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { missingMention } from '@vtc/core/clients/missing-mention';
import type { PaymentAtIssue } from '@vtc/core/contract/features/invoices';
import { toProblem } from '@vtc/core/contract/problems';
import { chargesVat } from '@vtc/core/documents/legal-mentions';
import type { Id } from '@vtc/core/identifiers/id';
import type { Bill } from '@vtc/core/invoices/invoice';
import { formatMoney } from '@vtc/core/money/format-money';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import type { ServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { ConnectionRequired } from '../../ui/connection-required';
import { GuardedButton } from '../../ui/guarded-button';
import { Stack } from '../../ui/layout';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { clientCollection } from '../clients/tables';
import { verificationBadge } from '../clients/verification-badge';
import { VerificationNotice } from '../clients/verification-notice';
import { useProfile } from '../profile/use-profile';
import { FreeInvoicesLeft } from './free-invoices-left';
import { PaymentChoice } from './payment-choice';
import { usePaymentAtIssue } from './use-payment-at-issue';

/** « 60,00 € TTC » */
function amountInWords(bill: Bill): string {
  const deductsDeposit = bill.lines.some(({ kind }) => kind === 'depositDeducted');
  return compact([
    formatMoney(bill.gross),
    chargesVat(bill) && 'TTC',
    deductsDeposit && '(acompte déduit)',
  ]).join(' ');
}

interface IssueControlsProps {
  label: string;
  /** Undefined while a form does not give one yet. */
  bill: Bill | undefined;
  clientId: Id | undefined;
  action: ServerAction<PaymentAtIssue>;
  rideDay?: CalendarDay;
  hidesPaymentChoice?: boolean;
}

/** The last step of every way to an invoice. It says all that a second dialog would. */
export function IssueControls({
  label,
  bill,
  clientId,
  action,
  rideDay,
  hidesPaymentChoice,
}: IssueControlsProps): ReactNode {
  const { insurance } = useProfile();
  const client = useRecord(clientCollection, clientId).data;
  const selection = usePaymentAtIssue(rideDay);
  const missing = client && missingMention(client);

  function issue(): void {
    if (missing) navigate('ClientEditor', { clientId });
    else if (insurance) action.run(selection.payment);
    else navigate('Insurance');
  }

  return (
    <Stack gap="sm">
      {!action.problem && <ConnectionRequired purpose="numéroter la facture" />}
      <ProblemNotice problem={action.problem} />
      {missing && (
        <Notice tone="warning">{toProblem({ code: 'client_incomplete', missing }).detail}</Notice>
      )}
      {client && verificationBadge(client)?.tone === 'danger' && (
        <VerificationNotice client={client} />
      )}
      {!hidesPaymentChoice && <PaymentChoice {...selection} />}
      <Stack gap="none">
        <Text variant="label" align="center" numberOfLines={2}>
          {compact([bill && amountInWords(bill), client?.name]).join(' · ')}
        </Text>
        <Text variant="small" color="muted" align="center">
          Une fois émise, la facture est définitive.
        </Text>
        <FreeInvoicesLeft />
      </Stack>
      <GuardedButton label={label} isPending={action.isPending} onPress={issue} />
    </Stack>
  );
}
