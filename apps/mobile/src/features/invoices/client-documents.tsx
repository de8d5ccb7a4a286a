import type { Id } from '@vtc/core/identifiers/id';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { DocumentRow } from './document-row';
import { selectDocuments } from './queries';

const LISTED = 5;

/** A client's latest invoices and credit notes. */
export function ClientDocuments({ clientId }: { clientId: Id }): ReactNode {
  const { data: latest = [] } = useLocalQuery(['client-documents', clientId], (db) =>
    selectDocuments(db, { clientId })
      .limit(LISTED + 1)
      .offset(0),
  );
  return (
    <Section title="Factures et avoirs">
      <Rows>
        {latest.slice(0, LISTED).map(({ document }) => (
          <DocumentRow key={document.id} document={document} hidesClient />
        ))}
        {latest.length > LISTED && (
          <Row
            title="Tous ses documents"
            onPress={() => navigate('ClientDocuments', { clientId })}
          />
        )}
        <Row
          icon={CalendarRange}
          title="Facture mensuelle"
          onPress={() => navigate('MonthlyInvoice', { clientId })}
        />
      </Rows>
    </Section>
  );
}
