import { formatDay } from '@vtc/core/calendar/format-dates';
import type { CreditNote } from '@vtc/core/credit-notes/credit-note';
import type { Id } from '@vtc/core/identifiers/id';
import { cents } from '@vtc/core/money/cents';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { Amount } from '../../ui/amount';
import { Rows } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { ShareDocumentButton } from '../documents/share-document-button';
import { UnsyncedDocument } from '../documents/unsynced-document';
import { BillCard } from '../invoices/bill-card';
import { InvoiceRow } from '../invoices/invoice-row';
import { invoiceCollection } from '../invoices/tables';
import { TransmissionStatus } from '../platform/transmission-status';
import { SendingRows } from '../sending/sending-rows';
import { creditNoteCollection } from './tables';

function CreditNoteDetail({ creditNote }: { creditNote: CreditNote }): ReactNode {
  const invoice = useRecord(invoiceCollection, creditNote.invoiceId).data;
  const document = { documentId: creditNote.id, name: creditNote.number };
  return (
    <Screen
      title={creditNote.number}
      subtitle={`Avoir du ${formatDay(creditNote.issuedOn)}`}
      footer={<ShareDocumentButton {...document} />}
    >
      <Sign>
        <Stack gap="xs">
          <Text variant="strong">{creditNote.clientName}</Text>
          <Amount amount={cents(-creditNote.gross)} variant="display" />
          <Text variant="caption" color="muted">
            {creditNote.reason}
          </Text>
        </Stack>
      </Sign>
      <TransmissionStatus documentId={creditNote.id} />
      <SendingRows document={creditNote} />
      <BillCard bill={creditNote} />
      {invoice && (
        <Section title="Facture d’origine">
          <Rows>
            <InvoiceRow invoice={invoice} hidesClient />
          </Rows>
        </Section>
      )}
    </Screen>
  );
}

export function CreditNoteScreen({ creditNoteId }: { creditNoteId: Id }): ReactNode {
  return (
    <Loaded
      query={useRecord(creditNoteCollection, creditNoteId)}
      screenTitle="Avoir"
      notFound={<UnsyncedDocument title="Avoir émis" />}
    >
      {(creditNote) => <CreditNoteDetail creditNote={creditNote} />}
    </Loaded>
  );
}
