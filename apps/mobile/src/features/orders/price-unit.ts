import type { PriceBasis } from '@vtc/core/money/price';
import type { VatRate } from '@vtc/core/vat/vat-rate';

export const PRICE_BASES = [
  { value: 'net', label: 'HT' },
  { value: 'gross', label: 'TTC' },
];

/** With no VAT, HT and TTC are one amount, and naming either would only confuse. */
export function priceUnit(basis: PriceBasis, vatRate: VatRate): string {
  if (vatRate === 0) return '€';
  return basis === 'net' ? '€ HT' : '€ TTC';
}
