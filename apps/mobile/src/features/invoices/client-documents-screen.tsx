import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { DocumentList } from './document-list';

export function ClientDocumentsScreen({ clientId }: { clientId: Id }): ReactNode {
  return (
    <Screen title="Factures et avoirs" scrolls={false}>
      <DocumentList clientId={clientId} />
    </Screen>
  );
}
