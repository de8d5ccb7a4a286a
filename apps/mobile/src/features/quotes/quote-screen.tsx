import { formatDay, formatInstant } from '@vtc/core/calendar/format-dates';
import { routes } from '@vtc/core/contract/routes';
import type { Id } from '@vtc/core/identifiers/id';
import type { Quote } from '@vtc/core/quotes/quote';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { useServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { Card, Rows } from '../../ui/card';
import { Fact } from '../../ui/fact';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { RouteLine } from '../../ui/route-line';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { PreviewRow } from '../documents/preview-row';
import { ShareDocumentButton } from '../documents/share-document-button';
import { BillCard } from '../invoices/bill-card';
import { placesOf } from '../orders/rides';
import { useProfile } from '../profile/use-profile';
import { QuoteSign } from './quote-sign';
import { quoteCollection } from './tables';

function QuoteDetails({ quote }: { quote: Quote }): ReactNode {
  const { id, number, ride } = quote;
  const { timeZone } = useProfile();
  const decline = useServerAction(routes.declineQuote, () => ({ params: { id } }));
  return (
    <Screen
      title={`Devis ${number}`}
      footer={<ShareDocumentButton documentId={id} name={number} />}
    >
      <QuoteSign quote={quote} />
      <Card>
        <Fact
          label="Prise en charge"
          value={formatInstant(ride.scheduledAt, timeZone, formatDay)}
        />
        <RouteLine places={placesOf(ride)} />
        <Fact label="Notes, absentes du PDF" value={ride.notes} />
      </Card>
      <BillCard bill={quote.bill} />
      <Rows>
        <PreviewRow documentId={id} name={number} />
        <Row
          icon={Copy}
          title="Refaire le devis"
          detail="Pour le prolonger ou le modifier"
          onPress={() => navigate('QuoteEditor', { copyOf: id })}
        />
        {quote.status === 'open' && <Row icon={X} title="Marquer refusé" onPress={decline.run} />}
      </Rows>
      <ProblemNotice problem={decline.problem} />
    </Screen>
  );
}

export function QuoteScreen({ quoteId }: { quoteId: Id }): ReactNode {
  return (
    <Loaded query={useRecord(quoteCollection, quoteId)} screenTitle="Devis">
      {(quote) => <QuoteDetails quote={quote} />}
    </Loaded>
  );
}
