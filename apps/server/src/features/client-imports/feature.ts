import { routes } from '@vtc/core/contract/routes';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { addClientBatch } from './add-client-batch';
import { previewImport } from './preview-import';

export const clientImportFeature: Feature = {
  handlers: [
    onRead(routes.previewClientImport, (read, { body }) => previewImport(read, body), {
      rateLimit: 'uploadsPerDriver',
    }),
    onWrite(routes.addClientBatch, (write, { body }) => addClientBatch(write, body.clients)),
  ],
};
