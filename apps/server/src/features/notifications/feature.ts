import { routes } from '@vtc/core/contract/routes';
import { eq } from 'drizzle-orm';
import { ok } from 'neverthrow';
import { owned } from '../../database/owned-records';
import { onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { registerDeviceToken } from './register-device-token';
import { sendPush } from './send-push';
import { deviceTokens } from './tables';

export const notificationFeature: Feature = {
  handlers: [
    onWrite(routes.registerDeviceToken, async (write, { body }) => {
      await registerDeviceToken(write, body);
      return ok({});
    }),
    onWrite(routes.removeDeviceToken, async (write, { body }) => {
      await write.db
        .delete(deviceTokens)
        .where(owned(write, deviceTokens, eq(deviceTokens.token, body.token)));
      return ok({});
    }),
  ],
  jobs: [sendPush],
};
