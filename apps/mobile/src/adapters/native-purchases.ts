import type { Purchases } from '../ports/purchases';

export const nativePurchases: Purchases = {};
