import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';

export const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(([value, label]) => ({
  value,
  label,
}));
