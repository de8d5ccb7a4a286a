import { startLocalService } from '../support/local-service';
import { startGoogleTokenService } from './google-token-service';

const PACKAGE_NAME = 'example.macaron';
const BASE = `/androidpublisher/v3/applications/${PACKAGE_NAME}`;

const refuse = (reply, code: number, reason: string) =>
  reply.status(code).send({ error: { code, message: reason, errors: [{ reason }] } });

/** The Google Play Developer API, for one app. */
export async function startGooglePlayService() {
  const tokens = await startGoogleTokenService();
  const purchases = new Map();
  const orders = new Map();

  const service = await startLocalService((http) => {
    http.addHook('onClose', () => tokens.close());
    http.addHook('preHandler', async (request, reply) => {
      if (!tokens.authorizes(request, 'https://www.googleapis.com/auth/androidpublisher'))
        return refuse(reply, 401, 'authError');
      const { status, reason, method = request.method } = controls.failure ?? {};
      if (status && method === request.method) return refuse(reply, status, reason);
    });
    http.get(
      `${BASE}/purchases/subscriptionsv2/tokens/:token`,
      async ({ params }, reply) => purchases.get(params.token) ?? refuse(reply, 404, 'notFound'),
    );
    http.post(
      `${BASE}/purchases/subscriptions/premium_monthly/tokens/:call`,
      async ({ params }, reply) => {
        const [token, verb] = params.call.split(':');
        if (verb !== 'acknowledge' || !purchases.has(token)) return refuse(reply, 404, 'notFound');
        purchases.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return reply.status(204).send();
      },
    );
    http.get(
      `${BASE}/orders/:id`,
      async ({ params }, reply) => orders.get(params.id) ?? refuse(reply, 404, 'notFound'),
    );
  });

  const controls = Object.assign(service, {
    settings: { baseUrl: service.url, packageName: PACKAGE_NAME, account: tokens.account },
    orders,
    /** While it is set, every request gets it, or every request of its `method`. */
    failure: null as { status: number; reason: string; method?: string } | null,
    isAcknowledged: (token: string) =>
      purchases.get(token).acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    /** Sets the state of a purchase. */
    describe(token: string, { state = 'ACTIVE', accountId, item, ...fields }) {
      purchases.set(token, {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
        lineItems: [{ productId: 'premium_monthly', offerPhase: { basePrice: {} }, ...item }],
        ...fields,
      });
    },
  });
  return controls;
}
