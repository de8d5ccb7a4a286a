import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onPublic, onRead } from '../../http/handlers';
import type { Feature } from '../feature';
import { getEntitlement } from './get-entitlement';
import { legalPage } from './legal-page';
import { PRIVACY_NOTICE, TERMS_OF_USE } from './legal-texts';
import { receiveStoreNotification } from './receive-store-notification';
import { refreshDueSubscriptions, refreshSubscription } from './refresh-subscription';
import { submitReceipt } from './submit-receipt';

export const premiumFeature: Feature = {
  handlers: [
    onRead(routes.getEntitlement, (read, _, context) => getEntitlement(read, context)),
    onRead(routes.submitReceipt, (read, { body }, context) => submitReceipt(read, body, context), {
      rateLimit: 'receiptsPerDriver',
    }),
    onPublic(routes.receiveStoreNotification, (context, { params, body }) =>
      receiveStoreNotification(context, params, body),
    ),
    onPublic(routes.showTerms, async () => ok(legalPage(TERMS_OF_USE))),
    onPublic(routes.showPrivacyNotice, async () => ok(legalPage(PRIVACY_NOTICE))),
  ],
  jobs: [refreshSubscription],
  sweeps: [refreshDueSubscriptions],
};
