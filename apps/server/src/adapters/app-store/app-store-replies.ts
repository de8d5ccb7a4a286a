import { instant } from '@vtc/core/calendar/instant';
import { Id } from '@vtc/core/identifiers/id';
import { decodeJwt } from 'jose';
import { fromThrowable } from 'neverthrow';
import { z } from 'zod';
import type { Access, StoreSubscription } from '../../ports/stores';

/** The signature goes unchecked: a payload is believed only when we fetched it from Apple over TLS. */
function signed<Payload>(payload: z.ZodType<Payload>): z.ZodType<Payload> {
  return z.preprocess((jws) => fromThrowable(decodeJwt)(String(jws)).unwrapOr(null), payload);
}

const Milliseconds = z.number().pipe(z.coerce.date()).transform(instant);

const Transaction = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  expiresDate: Milliseconds,
  appAccountToken: Id.nullable().catch(null),
  offerDiscountType: z.string().optional(),
  revocationDate: Milliseconds.optional(),
});

export const TransactionReply = z.object({ signedTransactionInfo: signed(Transaction) });

export const Notification = z.object({
  signedPayload: signed(z.object({ data: TransactionReply })),
});

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 } as const;

const LastTransaction = TransactionReply.extend({
  status: z.enum(STATUS),
  signedRenewalInfo: signed(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: Milliseconds.optional() }),
  ),
});
type LastTransaction = z.infer<typeof LastTransaction>;

export const StatusesReply = z.object({
  data: z.array(z.object({ lastTransactions: z.array(LastTransaction) })),
});

function accessOf(last: LastTransaction): Access {
  const { expiresDate } = last.signedTransactionInfo;
  const { autoRenewStatus, gracePeriodExpiresDate = expiresDate } = last.signedRenewalInfo;
  switch (last.status) {
    case STATUS.active:
      return { status: autoRenewStatus ? 'renewing' : 'cancelled', accessUntil: expiresDate };
    case STATUS.gracePeriod:
      return { status: 'grace', accessUntil: gracePeriodExpiresDate };
    case STATUS.billingRetry:
      return { status: 'suspended', accessUntil: null };
    case STATUS.expired:
    case STATUS.revoked:
      return { status: 'ended', accessUntil: null };
  }
}

export function toSubscription(last: LastTransaction): StoreSubscription {
  const transaction = last.signedTransactionInfo;
  const isTest = transaction.environment !== 'Production';
  const status = transaction.revocationDate ? STATUS.revoked : last.status;
  const isPaid =
    status === STATUS.active && !isTest && transaction.offerDiscountType !== 'FREE_TRIAL';
  return {
    ...accessOf({ ...last, status }),
    reference: transaction.originalTransactionId,
    driverId: transaction.appAccountToken,
    isTest,
    paidMonth: isPaid
      ? { paymentId: transaction.transactionId, endsAt: transaction.expiresDate }
      : null,
  };
}
