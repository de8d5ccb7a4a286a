import { formatDay } from '@vtc/core/calendar/format-dates';
import { paymentRoutes } from '@vtc/core/contract/features/payments';
import type { Id } from '@vtc/core/identifiers/id';
import type { Payment } from '@vtc/core/payments/payment';
import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { useServerAction } from '../../data/use-server-action';
import { goBack, navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Rows } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { ConnectionRequired } from '../../ui/connection-required';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { paymentCollection } from './tables';

const nounOf = ({ kind }: Payment): string => (kind === 'refund' ? 'remboursement' : 'paiement');

function Reversal({ payment }: { payment: Payment }): ReactNode {
  const toast = useToast();
  const noun = nounOf(payment);
  const reverse = useServerAction(
    paymentRoutes.reversePayment,
    (_, id) => ({ params: { id: payment.id }, body: { id } }),
    {
      onDone: () => toast(`${upperFirst(noun)} annulé`),
      navigateOnDone: goBack,
    },
  );
  return (
    <>
      <ConnectionRequired purpose={`annuler ce ${noun}`} />
      <ProblemNotice problem={reverse.problem} />
      <ConfirmButton
        label={`Annuler ce ${noun}`}
        question={`Annuler ce ${noun}\u00a0?`}
        consequence={`La somme ${payment.kind === 'refund' ? 'est de nouveau à rembourser' : 'redevient due'}. Votre registre garde la saisie et son annulation, comme la loi l’exige.`}
        confirmLabel="Confirmer l’annulation"
        isPending={reverse.isPending}
        onConfirm={reverse.run}
      />
    </>
  );
}

function PaymentDetail({ payment }: { payment: Payment }): ReactNode {
  const { method, amount, paidOn, allocations } = payment;
  return (
    <Screen title={upperFirst(nounOf(payment))} footer={<Reversal payment={payment} />}>
      <Sign>
        <Stack gap="xs">
          <Text variant="strong">{PAYMENT_METHOD_LABELS[method]}</Text>
          <Amount amount={amount} variant="display" />
          <Text variant="caption" color="muted">{`Le ${formatDay(paidOn)}`}</Text>
        </Stack>
      </Sign>
      <Section title={allocations.length > 1 ? 'Factures' : 'Facture'}>
        <Rows>
          {allocations.map((share) => (
            <Row
              key={share.invoiceId}
              title={share.invoiceNumber}
              detail={share.clientName}
              trailing={<Amount amount={share.amount} />}
              onPress={() => navigate('Invoice', { invoiceId: share.invoiceId })}
            />
          ))}
        </Rows>
      </Section>
    </Screen>
  );
}

export function PaymentScreen({ paymentId }: { paymentId: Id }): ReactNode {
  return (
    <Loaded query={useRecord(paymentCollection, paymentId)} screenTitle="Paiement">
      {(payment) => <PaymentDetail payment={payment} />}
    </Loaded>
  );
}
