import { routes } from '@vtc/core/contract/routes';
import { onPublic, onRead } from '../../http/handlers';
import type { Feature } from '../feature';
import { getEntitlement } from './get-entitlement';
import { receiveStoreNotification } from './receive-store-notification';
import { refreshDueSubscriptions, refreshSubscription } from './refresh-subscription';
import { submitReceipt } from './submit-receipt';

export const premiumFeature: Feature = {
  handlers: [
    onRead(routes.getEntitlement, getEntitlement),
    onRead(routes.submitReceipt, (read, { body }, context) => submitReceipt(read, body, context), {
      rateLimit: 'receiptsPerDriver',
    }),
    onPublic(routes.receiveStoreNotification, (context, { params, body }) =>
      receiveStoreNotification(context, params, body),
    ),
  ],
  jobs: [refreshSubscription],
  sweeps: [refreshDueSubscriptions],
};
