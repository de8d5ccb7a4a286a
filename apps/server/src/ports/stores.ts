export type Stores = object;
