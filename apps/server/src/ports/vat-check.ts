export type VatCheck = object;
