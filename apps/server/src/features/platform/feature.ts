import { routes } from '@vtc/core/contract/routes';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { connectPlatform, disconnectPlatform, getPlatformAccess } from './connection';
import { followLifecycle } from './follow-lifecycle';
import { retryTransmission } from './retry-transmission';
import { sendDue } from './send-due';
import { transmissionRecords } from './tables';

export const platformFeature: Feature = {
  handlers: [
    onRead(routes.getPlatformAccess, (read, _, ports) => getPlatformAccess(read, ports)),
    onWrite(routes.connectPlatform, (write, { body }, ports) =>
      connectPlatform(write, body.vatReturns, ports),
    ),
    onWrite(routes.disconnectPlatform, (write, _, ports) => disconnectPlatform(write, ports)),
    onWrite(routes.retryTransmission, (write, { params }) => retryTransmission(write, params.id)),
  ],
  sweeps: [sendDue, followLifecycle],
  feeds: { transmission: transmissionRecords },
};
