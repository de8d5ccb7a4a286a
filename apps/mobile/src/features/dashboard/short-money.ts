import type { Cents } from '@vtc/core/money/cents';

/** `850 €`, `4,2 k€`, `12 k€`: narrow enough for the foot of a bar. */
export function shortMoney(amount: Cents): string {
  const euros = Math.round(amount / 100);
  if (Math.abs(euros) < 1_000) return `${euros}\u00a0€`;
  const thousands = Number((euros / 1_000).toFixed(Math.abs(euros) < 10_000 ? 1 : 0));
  return `${String(thousands).replace('.', ',')}\u00a0k€`;
}
