import { type Problem, toProblem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { isSubscribed } from '@vtc/core/premium/entitlement';
import { err, fromPromise, ok, type Result, type ResultAsync } from 'neverthrow';
import type { Purchase, Purchases } from '../../ports/purchases';
import type { Session } from '../../session/session';

type PurchaseOutcome = 'subscribed' | 'cancelled' | 'pending';
type Flow = Promise<Result<PurchaseOutcome, Problem>>;

interface PurchaseFlows {
  subscribe(): Flow;
  restore(): Flow;
  /** For what was paid while the server was out of reach, or as the app was being closed. */
  completeUnfinished(): Flow;
}

export function purchaseFlows(
  purchases: Purchases,
  session: Pick<Session, 'driverId' | 'call'>,
): PurchaseFlows {
  const { store } = purchases;
  const nothingRunning = err(toProblem({ code: 'no_running_subscription', store }));
  const fromStore = <Value>(answer: Promise<Value>): ResultAsync<Value, Problem> =>
    fromPromise(answer, () => toProblem({ code: 'purchase_failed', store }));

  async function complete({ receipt, finish }: Purchase): Flow {
    const entitlement = await session.call(routes.submitReceipt, { body: { store, receipt } });
    if (entitlement.isErr()) return err(entitlement.error);
    // If this fails, the store presents the purchase again at the next launch.
    await fromStore(finish());
    return isSubscribed(entitlement.value) ? ok('subscribed') : nothingRunning;
  }

  async function completeAll(listing: Promise<Purchase[]>): Flow {
    const listed = await fromStore(listing);
    if (listed.isErr()) return err(listed.error);
    const outcomes = await Promise.all(listed.value.map(complete));
    return outcomes.find((outcome) => outcome.isOk()) ?? outcomes[0] ?? nothingRunning;
  }

  const restore = (): Flow => completeAll(purchases.restore());

  async function subscribe(): Flow {
    // No money is taken for what the server could not grant, or has granted from another phone.
    const current = await session.call(routes.getEntitlement, {});
    if (current.isErr()) return err(current.error);
    if (isSubscribed(current.value)) return ok('subscribed');
    if (!current.value.stores.includes(store))
      return err(toProblem({ code: 'store_not_configured', store }));

    const bought = await fromStore(purchases.subscribe(session.driverId));
    if (bought.isErr()) return err(bought.error);
    if (bought.value === 'already-owned') return restore();
    return typeof bought.value === 'string' ? ok(bought.value) : complete(bought.value);
  }

  return { subscribe, restore, completeUnfinished: () => completeAll(purchases.unfinished()) };
}
