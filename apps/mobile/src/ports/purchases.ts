export type Purchases = object;
