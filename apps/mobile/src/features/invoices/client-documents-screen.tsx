import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { Screen } from '../../ui/screen';
import { clientCollection } from '../clients/tables';
import { DocumentList } from './document-list';

export function ClientDocumentsScreen({ clientId }: { clientId: Id }): ReactNode {
  const client = useRecord(clientCollection, clientId).data;
  return (
    <Screen title="Factures et avoirs" subtitle={client?.name} scrolls={false}>
      <DocumentList clientId={clientId} />
    </Screen>
  );
}
