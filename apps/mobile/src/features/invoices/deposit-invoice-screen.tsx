import { chargesVat } from '@vtc/core/documents/legal-mentions';
import type { Id } from '@vtc/core/identifiers/id';
import type { Bill } from '@vtc/core/invoices/invoice';
import { prorate } from '@vtc/core/money/prorate';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { DraftNotice } from '../../forms/draft-notice';
import { TextField } from '../../forms/text-field';
import { amountAsTyped } from '../../forms/typed-values';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/choice';
import { AmountRow } from '../../ui/fact';
import { Inline } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { routeInWords } from '../orders/rides';
import { orderCollection } from '../orders/tables';
import { BillCard } from './bill-card';
import { IssueControls } from './issue-controls';
import { useDepositForm } from './use-deposit-form';
import { useLeftToBill } from './use-left-to-bill';

const TITLE = 'Facture d’acompte';
const USUAL_PERCENTAGES = [30, 50, 100];

function DepositEditor({ order, left }: { order: BookingOrder; left: Bill }): ReactNode {
  const { form, preview, issue } = useDepositForm(order, left);

  function takePercentage(part: number): void {
    const amount = prorate(left.gross, { part, whole: 100 });
    form.setValue('deposit', amountAsTyped(amount), { shouldValidate: true });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={routeInWords(order)}
      footer={
        <IssueControls
          label="Facturer l’acompte"
          bill={preview}
          clientId={order.clientId}
          action={issue}
        />
      }
    >
      <DraftNotice draft={form.draft} />
      <Card>
        <AmountRow label="Reste à facturer" amount={left.gross} isTotal />
      </Card>
      <TextField
        control={form.control}
        name="deposit"
        kind="money"
        label={chargesVat(left) ? 'Acompte TTC' : 'Acompte'}
        hint="Il sera déduit de la facture de la course."
      />
      <Inline wrap>
        {USUAL_PERCENTAGES.map((part) => (
          <Chip key={part} label={`${part}\u00a0%`} onPress={() => takePercentage(part)} />
        ))}
      </Inline>
      {preview && <BillCard bill={preview} />}
    </Screen>
  );
}

function DepositOnOrder({ order }: { order: BookingOrder }): ReactNode {
  const left = useLeftToBill([order]);
  if (left?.isOk()) return <DepositEditor order={order} left={left.value} />;
  return <Screen title={TITLE}>{left?.isErr() && <ProblemNotice problem={left.error} />}</Screen>;
}

export function DepositInvoiceScreen({ orderId }: { orderId: Id }): ReactNode {
  return (
    <Loaded query={useRecord(orderCollection, orderId)} screenTitle={TITLE}>
      {(order) => <DepositOnOrder order={order} />}
    </Loaded>
  );
}
