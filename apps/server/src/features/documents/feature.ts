import { routes } from '@vtc/core/contract/routes';
import { onPublic, onRead } from '../../http/handlers';
import type { Feature } from '../feature';
import { storeDocumentFiles } from './document-files';
import { getDocumentLinks } from './document-links';
import { downloadDocument } from './download-document';
import { purgeDocuments } from './purge-documents';

export const documentFeature: Feature = {
  handlers: [
    onRead(routes.getDocumentLinks, (read, { params }, context) =>
      getDocumentLinks(read, params.id, context),
    ),
    onPublic(routes.downloadDocument, (context, { params }) =>
      downloadDocument(context, params.token),
    ),
  ],
  jobs: [storeDocumentFiles],
  sweeps: [purgeDocuments],
};
