import { documentRoutes } from '@vtc/core/contract/features/documents';
import type { Id } from '@vtc/core/identifiers/id';
import { type Action, useAction } from '../../data/use-action';
import { useSharing } from '../../data/use-sharing';
import { useWorkspace } from '../../session/contexts';

export interface SharedDocument {
  /** Of an invoice, a credit note or, for its proof, an order. */
  documentId: Id;
  /** Its number. It names the file. */
  name: string;
}

/** Opens the share sheet on a document's PDF. */
export function useShareDocument(
  { documentId, name }: SharedDocument,
  linkRoute: 'getDocumentLinks' | 'getPaidCopyLink' = 'getDocumentLinks',
): Action {
  const { session, device } = useWorkspace();
  const { shareFile } = useSharing();
  return useAction(async () => {
    // The server draws a proof from its own copy of the order, which must be up to date.
    await device.sync();
    const params = { id: documentId };
    const links = await session.call(documentRoutes[linkRoute], { params });
    return links.asyncAndThen(({ pdf }) =>
      shareFile({ url: pdf, fileName: `${name}.pdf`, mimeType: 'application/pdf' }),
    );
  });
}
