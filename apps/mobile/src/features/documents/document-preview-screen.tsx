import { documentRoutes } from '@vtc/core/contract/features/documents';
import type { ReactNode } from 'react';
import { freshOnly } from '../../data/fresh-only';
import { useServerQuery } from '../../data/use-server-query';
import { usePorts } from '../../session/contexts';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { ShareDocumentButton } from './share-document-button';
import type { SharedDocument } from './use-share-document';

export function DocumentPreviewScreen({ documentId, name }: SharedDocument): ReactNode {
  const { PdfView } = usePorts();
  const links = useServerQuery(documentRoutes.getDocumentLinks, { params: { id: documentId } });
  return (
    <Screen
      title={name}
      scrolls={false}
      footer={<ShareDocumentButton documentId={documentId} name={name} />}
    >
      <Loaded query={freshOnly(links)}>
        {({ pdf }) => <PdfView url={pdf} title={`Aperçu de ${name}`} />}
      </Loaded>
    </Screen>
  );
}
