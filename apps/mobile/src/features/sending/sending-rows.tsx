import { formatInstant, formatShortDay } from '@vtc/core/calendar/format-dates';
import type { TimeZone } from '@vtc/core/calendar/time-zone';
import { type BillingDocument, isUnpaid } from '@vtc/core/documents/billing-document';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { isSentOrQueued, type Mailing, type MailingPurpose } from '@vtc/core/sending/mailing';
import { compact } from 'es-toolkit/array/compact';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { PreviewRow } from '../documents/preview-row';
import { useProfile, useToday } from '../profile/use-profile';
import { useMailings, useNextReminderDay } from './use-mailings';

function lastSending(mailings: Mailing[], purpose: MailingPurpose, zone: TimeZone): string | null {
  const last = mailings.find((mailing) => mailing.purpose === purpose && isSentOrQueued(mailing));
  if (!last) return null;
  if (last.status === 'queued') return 'E-mail en cours d’envoi';
  const label = purpose === 'reminder' ? 'Relance envoyée' : 'Envoyé';
  return `${label} le ${formatInstant(last.statusAt, zone)}`;
}

function ReminderRow({ invoice, last }: { invoice: Invoice; last: string | null }): ReactNode {
  const nextDay = useNextReminderDay(invoice);
  const next = nextDay && `Relance automatique le ${formatShortDay(nextDay)}`;
  return (
    <Row
      icon={BellRing}
      title="Relancer"
      detail={compact([last, next]).join('\n')}
      onPress={() => navigate('Sending', { documentId: invoice.id, purpose: 'reminder' })}
    />
  );
}

function FailureNotice({ documentId, purpose, recipient, status }: Mailing): ReactNode {
  if (status !== 'refused' && status !== 'failed') return null;
  const isRefused = status === 'refused';
  const cause = isRefused
    ? `l’adresse ${recipient} a été refusée`
    : 'le service d’envoi était en panne';
  return (
    <Notice
      tone="danger"
      action={{
        label: isRefused ? 'Corriger l’adresse' : 'Renvoyer',
        onPress: () => navigate('Sending', { documentId, purpose, correctsAddress: isRefused }),
      }}
    >
      {`L’e-mail n’est pas parti\u00a0: ${cause}.`}
    </Notice>
  );
}

/** A document's preview, the ways to send it, and what became of its last e-mail. */
export function SendingRows({ document }: { document: BillingDocument }): ReactNode {
  const { id: documentId, number } = document;
  const { timeZone } = useProfile();
  const today = useToday();
  const mailings = useMailings(documentId);
  const latest = mailings.find(({ purpose }) => purpose === 'document' || isUnpaid(document));
  return (
    <>
      {latest && <FailureNotice {...latest} />}
      <Rows>
        <PreviewRow documentId={documentId} name={number} />
        <Row
          icon={Send}
          title="Envoyer au client"
          detail={lastSending(mailings, 'document', timeZone) ?? 'E-mail, WhatsApp ou SMS'}
          onPress={() => navigate('Sending', { documentId, purpose: 'document' })}
        />
        {isUnpaid(document) && document.issuedOn < today && (
          <ReminderRow invoice={document} last={lastSending(mailings, 'reminder', timeZone)} />
        )}
      </Rows>
    </>
  );
}
