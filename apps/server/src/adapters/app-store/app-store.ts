import { createPrivateKey } from 'node:crypto';
import type { Clock } from '@vtc/core/calendar/clock';
import { addMinutes } from '@vtc/core/calendar/instant';
import { PREMIUM_PRODUCT_ID } from '@vtc/core/premium/subscription';
import { SignJWT } from 'jose';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import type { Store, StoreSubscription } from '../../ports/stores';
import { callService, readJson, TIMEOUT_WHILE_DRIVER_WAITS_MS } from '../http';
import { Notification, StatusesReply, TransactionReply, toSubscription } from './app-store-replies';

export interface AppStoreOptions {
  bundleId: string;
  /** An In-App Purchase key from App Store Connect. `privateKey` is the text of its `.p8` file. */
  key: { issuerId: string; keyId: string; privateKey: string };
  notificationSecret: string;
  clock: Clock;
  productionUrl?: string;
  sandboxUrl?: string;
  timeoutMs?: number;
}

type Failure = 'unknown' | 'unauthorized' | 'unavailable';
type Answer<Value> = Promise<Result<Value, Failure>>;

const TOKEN_MINUTES = 5;
const MALFORMED_ID = 4_000_006;
const ACCOUNT_NOT_FOUND = 4_040_001;
const ID_NOT_FOUND = 4_040_010;
const NoSuchTransaction = z.object({
  errorCode: z.literal([MALFORMED_ID, ACCOUNT_NOT_FOUND, ID_NOT_FOUND]),
});

/** A key that Apple refuses is our fault, and says nothing about the purchase. */
const toVerdict = (failure: Failure): 'unknown' | 'unavailable' =>
  failure === 'unknown' ? failure : 'unavailable';

/** The App Store Server API. */
export function appStore({
  bundleId,
  key,
  notificationSecret,
  clock,
  productionUrl = 'https://api.storekit.apple.com',
  sandboxUrl = 'https://api.storekit-sandbox.apple.com',
  timeoutMs = TIMEOUT_WHILE_DRIVER_WAITS_MS,
}: AppStoreOptions): Store {
  const privateKey = createPrivateKey(key.privateKey);

  function signToken(): Promise<string> {
    return new SignJWT({ iss: key.issuerId, aud: 'appstoreconnect-v1', bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: key.keyId, typ: 'JWT' })
      .setIssuedAt(new Date(clock.now()))
      .setExpirationTime(new Date(addMinutes(clock.now(), TOKEN_MINUTES)))
      .sign(privateKey);
  }

  async function get<Body>(url: string, shape: z.ZodType<Body>): Answer<Body> {
    const headers = { authorization: `Bearer ${await signToken()}` };
    return (await callService(url, { headers, timeoutMs })).andThen(
      (reply): Result<Body, Failure> => {
        if (reply.status === 200) return readJson(reply, shape);
        if (reply.status === 401) return err('unauthorized');
        return err(readJson(reply, NoSuchTransaction).isOk() ? 'unknown' : 'unavailable');
      },
    );
  }

  async function findAt(baseUrl: string, receipt: string): Answer<StoreSubscription> {
    const url = `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(receipt)}`;
    const statuses = await get(url, StatusesReply);
    if (statuses.isErr()) return err(statuses.error);
    const premium = statuses.value.data
      .flatMap((group) => group.lastTransactions)
      .find(
        ({ signedTransactionInfo: bought }) =>
          bought.bundleId === bundleId && bought.productId === PREMIUM_PRODUCT_ID,
      );
    return premium ? ok(toSubscription(premium)) : err('unknown');
  }

  // App Review buys in the sandbox, and production answers 401 until the app's first release.
  async function findAnywhere(receipt: string): Answer<StoreSubscription> {
    const live = await findAt(productionUrl, receipt);
    if (live.isOk() || live.error === 'unavailable') return live;
    const sandboxed = await findAt(sandboxUrl, receipt);
    return sandboxed.isErr() && live.error === 'unauthorized' ? live : sandboxed;
  }

  return {
    notificationSecret,
    async findSubscription(receipt, known) {
      const found = known
        ? await findAt(known.isTest ? sandboxUrl : productionUrl, receipt)
        : await findAnywhere(receipt);
      return found.mapErr(toVerdict);
    },
    async isPaymentKept(paymentId) {
      const url = `${productionUrl}/inApps/v1/transactions/${encodeURIComponent(paymentId)}`;
      const reply = await get(url, TransactionReply);
      return reply.map((found) => !found.signedTransactionInfo.revocationDate).mapErr(toVerdict);
    },
    receiptIn(notification) {
      const payload = Notification.safeParse(notification).data?.signedPayload;
      return payload?.data.signedTransactionInfo.originalTransactionId;
    },
  };
}
