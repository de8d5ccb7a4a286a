import { PREMIUM_PRODUCT_ID as sku } from '@vtc/core/premium/subscription';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import invariant from 'tiny-invariant';
import type { Purchase, Purchases } from '../ports/purchases';

const OUTCOMES: Partial<Record<Iap.ErrorCode, 'cancelled' | 'pending' | 'already-owned'>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'already-owned',
};

const store = Platform.OS === 'ios' ? 'apple' : 'google';

function paidAmong(purchases: Iap.Purchase[]): Purchase[] {
  return purchases.flatMap((purchase) => {
    const receipt = store === 'apple' ? purchase.transactionId : purchase.purchaseToken;
    if (!receipt || purchase.productId !== sku || purchase.purchaseState !== 'purchased') return [];
    return { receipt, finish: () => Iap.finishTransaction({ purchase, isConsumable: false }) };
  });
}

async function fetchPlan(): Promise<{ price: string; offerToken?: string | null }> {
  await Iap.initConnection();
  const [product] = (await Iap.fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  invariant(product?.type === 'subs', 'the store sells the subscription');
  // Google lists promotions beside the base plan, which alone has a single pricing phase.
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  return { price: (basePlan ?? product).displayPrice, offerToken: basePlan?.offerTokenAndroid };
}

/** The outcome comes as an event, not as the request's result. */
function buy(request: Iap.RequestSubscriptionPropsByPlatforms): Promise<Iap.Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Iap.Purchase>((resolve, reject) => {
    listeners.push(Iap.purchaseUpdatedListener(resolve), Iap.purchaseErrorListener(reject));
    Iap.requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => {
    for (const listener of listeners) listener.remove();
  });
}

export const nativePurchases: Purchases = {
  store,
  monthlyPrice: async () => (await fetchPlan()).price,
  async subscribe(driverId) {
    const { offerToken } = await fetchPlan();
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    return buy({
      apple: { sku, appAccountToken: driverId },
      google: { skus: [sku], obfuscatedAccountId: driverId, subscriptionOffers },
    }).then(
      (purchase) => paidAmong([purchase])[0] ?? 'pending',
      (fault: Iap.ExpoPurchaseError) =>
        (fault.code && OUTCOMES[fault.code]) ?? Promise.reject(fault),
    );
  },
  async restore() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return paidAmong(await Iap.getAvailablePurchases());
  },
  async unfinished() {
    await Iap.initConnection();
    if (store === 'apple') return paidAmong(await Iap.getPendingTransactionsIOS());
    const owned = await Iap.getAvailablePurchases();
    return paidAmong(
      owned.filter((one) => 'isAcknowledgedAndroid' in one && !one.isAcknowledgedAndroid),
    );
  },
};
