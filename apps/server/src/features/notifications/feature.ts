import { routes } from '@vtc/core/contract/routes';
import { eq } from 'drizzle-orm';
import { ok } from 'neverthrow';
import { onPublic, onWrite } from '../../http/handlers';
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
    onPublic(routes.removeDeviceToken, async ({ db }, { body }) => {
      await db.delete(deviceTokens).where(eq(deviceTokens.token, body.token));
      return ok({});
    }),
  ],
  jobs: [sendPush],
};
