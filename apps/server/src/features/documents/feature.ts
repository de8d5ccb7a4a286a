import { routes } from '@vtc/core/contract/routes';
import { onRead } from '../../http/handlers';
import type { Feature } from '../feature';
import { documentDownload } from './document-download';
import { storeDocumentFiles } from './document-files';
import { getDocumentLinks } from './document-links';
import { getPaidCopyLink, paidCopyDownload } from './paid-copy';
import { purgeDocuments } from './purge-documents';

export const documentFeature: Feature = {
  handlers: [
    onRead(routes.getDocumentLinks, (read, { params }, context) =>
      getDocumentLinks(read, params.id, context),
    ),
    documentDownload.handler,
    onRead(routes.getPaidCopyLink, (read, { params }, context) =>
      getPaidCopyLink(read, params.id, context),
    ),
    paidCopyDownload.handler,
  ],
  jobs: [storeDocumentFiles],
  sweeps: [purgeDocuments],
};
