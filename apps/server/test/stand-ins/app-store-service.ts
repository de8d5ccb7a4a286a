import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { startLocalService } from '../support/local-service';

const ourKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const applesKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const AN_IOS_APP = {
  bundleId: 'example.macaron',
  key: {
    issuerId: '57246542-0000-4000-8000-000000000001',
    keyId: 'EXEMPLE001',
    privateKey: String(ourKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  },
};

export const signAsApple = (payload: object) =>
  new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256' }).sign(applesKeys.privateKey);

async function isOurToken(authorization = '') {
  const token = await jwtVerify(authorization.replace('Bearer ', ''), ourKeys.publicKey, {
    algorithms: ['ES256'],
    typ: 'JWT',
    issuer: AN_IOS_APP.key.issuerId,
    audience: 'appstoreconnect-v1',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  return (
    token?.protectedHeader.kid === AN_IOS_APP.key.keyId &&
    token.payload.bid === AN_IOS_APP.bundleId &&
    token.payload.exp - token.payload.iat <= 3_600
  );
}

/** One environment of the App Store Server API. */
export async function startAppStoreService(environment: 'Production' | 'Sandbox') {
  const sold = new Map();

  const service = await startLocalService((http) => {
    http.addHook('preHandler', async ({ headers, params }, reply) => {
      if (controls.failure)
        return reply.status(controls.failure.status).send(controls.failure.body);
      if (!(await isOurToken(headers.authorization)))
        return reply.status(401).send('Unauthenticated');
      if (!/^\d+$/.test(params.id))
        return reply
          .status(400)
          .send({ errorCode: 4000006, errorMessage: 'Invalid transaction id.' });
      if (!sold.has(params.id))
        return reply
          .status(404)
          .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    });
    http.get('/inApps/v1/subscriptions/:id', ({ params }) => ({
      environment,
      bundleId: AN_IOS_APP.bundleId,
      data: [{ subscriptionGroupIdentifier: '21000001', lastTransactions: [sold.get(params.id)] }],
    }));
    http.get('/inApps/v1/transactions/:id', ({ params }) => ({
      signedTransactionInfo: sold.get(params.id).signedTransactionInfo,
    }));
  });

  const controls = Object.assign(service, {
    /** While it is set, every request gets it. */
    failure: null as { status: number; body: unknown } | null,
    reset() {
      sold.clear();
      Object.assign(controls, { failure: null, outage: null });
    },
    /** Sets the latest transaction of a subscription. */
    async describe({ status = 1, renewal = {}, ...fields }) {
      const transaction = {
        bundleId: AN_IOS_APP.bundleId,
        productId: 'premium_monthly',
        environment,
        ...fields,
      };
      const { transactionId, originalTransactionId } = transaction;
      const last = {
        status,
        originalTransactionId,
        signedTransactionInfo: await signAsApple(transaction),
        signedRenewalInfo: await signAsApple({
          originalTransactionId,
          autoRenewStatus: 1,
          ...renewal,
        }),
      };
      sold.set(transactionId, last).set(originalTransactionId, last);
    },
  });
  return controls;
}
