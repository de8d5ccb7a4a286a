import { Correction, creditNoteRoutes } from '@vtc/core/contract/features/credit-notes';
import { creditable } from '@vtc/core/credit-notes/split-credit';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { formatMoney } from '@vtc/core/money/format-money';
import CarFront from 'lucide-react-native/icons/car-front';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../data/use-local-query';
import { useServerAction } from '../../data/use-server-action';
import { FormScreen } from '../../forms/form-screen';
import { useDraftForm } from '../../forms/use-draft-form';
import { replaceScreen } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { ConnectionRequired } from '../../ui/connection-required';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast';
import { invoiceCollection } from '../invoices/tables';
import { useFreeInvoicesLeft } from '../invoices/use-free-invoices-left';
import { ReasonField } from './reason-field';

const TITLE = 'Corriger la facture';
const USUAL_REASONS = ['Erreur de prix', 'Erreur de client', 'Erreur d’adresse', 'Erreur de TVA'];
const Reason = Correction.pick({ reason: true });

function openRidesOf({ clientId, orderIds, lines }: Invoice): void {
  const [orderId] = orderIds;
  if (orderId && orderIds.length === 1) replaceScreen('Order', { orderId });
  else
    replaceScreen('MonthlyInvoice', {
      clientId,
      month: lines[0]?.servedOn,
      correctedOrderIds: orderIds,
    });
}

function whatReopens({ kind, orderIds }: Invoice): string {
  if (kind === 'depositInvoice') return 'L’acompte n’est plus déduit de la course';
  return orderIds.length > 1 ? 'Ses courses sont rouvertes' : 'Sa course est rouverte';
}

function Consequences({ invoice }: { invoice: Invoice }): ReactNode {
  return (
    <Rows>
      <Row
        icon={FileMinus}
        title={`Un avoir de ${formatMoney(creditable(invoice))} l’annule`}
        detail="Une fois émis, l’avoir est définitif."
      />
      <Row
        icon={CarFront}
        title={whatReopens(invoice)}
        detail="Rectifiez l’erreur, puis facturez à nouveau."
      />
      {invoice.paid > 0 && (
        <Row
          icon={Wallet}
          title={`Les ${formatMoney(invoice.paid)} reçus sont conservés`}
          detail="Ils passeront sur la nouvelle facture."
        />
      )}
    </Rows>
  );
}

function CorrectionEditor({ initialInvoice }: { initialInvoice: Invoice }): ReactNode {
  // Not updated: the sync that follows the correction would briefly show a credit of 0.
  const [invoice] = useState(initialInvoice);
  const toast = useToast();
  const freeInvoicesLeft = useFreeInvoicesLeft();
  const form = useDraftForm(`correction.${invoice.id}`, Reason, { reason: '' });
  const correct = useServerAction(
    creditNoteRoutes.correctInvoice,
    ({ reason }: Pick<Correction, 'reason'>, id) => ({
      params: { id: invoice.id },
      body: { id, reason },
    }),
    {
      onDone({ number }) {
        form.draft.forget();
        toast(`Avoir ${number} émis`);
      },
      navigateOnDone: () => openRidesOf(invoice),
    },
  );

  return (
    <FormScreen
      title={TITLE}
      subtitle={`${invoice.number} · ${invoice.clientName}`}
      form={form}
      action={correct}
      submitLabel="Annuler par un avoir"
    >
      <ConnectionRequired purpose="numéroter l’avoir" />
      {freeInvoicesLeft === 0 && (
        <Notice tone="warning">
          Vos factures gratuites du mois sont utilisées. Pour refaire celle-ci, il faudra passer à
          Premium ou attendre le mois prochain.
        </Notice>
      )}
      <Consequences invoice={invoice} />
      {invoice.kind === 'invoice' && invoice.credited > 0 && (
        <Notice tone="warning">
          {`Les ${formatMoney(invoice.credited)} déjà accordés par avoir ne passent pas sur la nouvelle facture. Pour les maintenir, ramenez son total à ${formatMoney(creditable(invoice))} avant de facturer.`}
        </Notice>
      )}
      <ReasonField suggestions={USUAL_REASONS} />
    </FormScreen>
  );
}

export function CorrectionScreen({ invoiceId }: { invoiceId: Id }): ReactNode {
  return (
    <Loaded query={useRecord(invoiceCollection, invoiceId)} screenTitle={TITLE}>
      {(invoice) => <CorrectionEditor initialInvoice={invoice} />}
    </Loaded>
  );
}
