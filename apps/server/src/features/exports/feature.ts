import { routes } from '@vtc/core/contract/routes';
import { onRead } from '../../http/handlers';
import type { Feature } from '../feature';
import { createExport } from './create-export';
import { exportDownload } from './export-download';

export const exportFeature: Feature = {
  handlers: [
    onRead(routes.createExport, (read, { body }, context) => createExport(read, body, context), {
      rateLimit: 'exportsPerDriver',
    }),
    exportDownload.handler,
  ],
};
