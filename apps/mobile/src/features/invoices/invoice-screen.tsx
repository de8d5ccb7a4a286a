import { formatDay } from '@vtc/core/calendar/format-dates';
import { DOCUMENT_TITLES } from '@vtc/core/documents/billing-wording';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import CarFront from 'lucide-react-native/icons/car-front';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ShareDocumentButton } from '../documents/share-document-button';
import { UnsyncedDocument } from '../documents/unsynced-document';
import { transmissionCollection } from '../platform/tables';
import { TransmissionStatus } from '../platform/transmission-status';
import { SendingRows } from '../sending/sending-rows';
import { BillCard } from './bill-card';
import { InvoiceCreditNotes, InvoicePayments } from './invoice-history';
import { InvoiceSign } from './invoice-sign';
import { invoiceCollection } from './tables';

function InvoiceMenu({ invoice }: { invoice: Invoice }): ReactNode {
  const { id: invoiceId, clientId, orderIds, status } = invoice;
  const [orderId] = orderIds;
  return (
    <Rows>
      {status !== 'credited_full' && (
        <>
          <Row
            icon={FileMinus}
            title="Émettre un avoir"
            detail="Déduire tout ou partie du montant"
            onPress={() => navigate('CreditNoteEditor', { invoiceId })}
          />
          <Row
            icon={Undo2}
            title="Corriger"
            detail="Annuler la facture pour la refaire"
            onPress={() => navigate('Correction', { invoiceId })}
          />
        </>
      )}
      {orderId && orderIds.length === 1 && (
        <Row
          icon={CarFront}
          title="Voir la course"
          onPress={() => navigate('Order', { orderId })}
        />
      )}
      <Row icon={User} title="Voir le client" onPress={() => navigate('Client', { clientId })} />
    </Rows>
  );
}

function MainAction({ invoice: { id, number, status } }: { invoice: Invoice }): ReactNode {
  const isRefused = useRecord(transmissionCollection, id).data?.status === 'refused';
  return isRefused && status !== 'credited_full' ? (
    <Button
      label="Corriger la facture"
      icon={Undo2}
      onPress={() => navigate('Correction', { invoiceId: id })}
    />
  ) : (
    <ShareDocumentButton documentId={id} name={number} />
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactNode {
  return (
    <Screen
      title={invoice.number}
      subtitle={`${DOCUMENT_TITLES[invoice.kind].fr} du ${formatDay(invoice.issuedOn)}`}
      footer={<MainAction invoice={invoice} />}
    >
      <InvoiceSign invoice={invoice} />
      <TransmissionStatus documentId={invoice.id} />
      <SendingRows document={invoice} />
      <BillCard bill={invoice} />
      <InvoicePayments invoiceId={invoice.id} />
      <InvoiceCreditNotes invoiceId={invoice.id} />
      <InvoiceMenu invoice={invoice} />
      <Text variant="caption" color="muted">
        {`Cette facture est définitive, et conservée jusqu’au ${formatDay(invoice.retainUntil)}.`}
      </Text>
    </Screen>
  );
}

export function InvoiceScreen({ invoiceId }: { invoiceId: Id }): ReactNode {
  return (
    <Loaded
      query={useRecord(invoiceCollection, invoiceId)}
      screenTitle="Facture"
      notFound={<UnsyncedDocument title="Facture émise" />}
    >
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </Loaded>
  );
}
