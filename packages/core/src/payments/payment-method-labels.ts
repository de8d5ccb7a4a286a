import type { PaymentMethod } from './payment';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Carte bancaire',
  cash: 'Espèces',
  transfer: 'Virement',
  cheque: 'Chèque',
};
