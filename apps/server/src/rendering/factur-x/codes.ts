import type { ClientCategory } from '@vtc/core/clients/client-category';
import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import type { LegalMentions } from '@vtc/core/documents/legal-mentions';
import type { VatExemption } from '@vtc/core/law/vat-mentions';
import type { PaymentMethod } from '@vtc/core/payments/payment';
import type { VatRate } from '@vtc/core/vat/vat-rate';

/** UNTDID 1001. */
export const TYPE_CODES: Record<BillingSnapshot['kind'], string> = {
  invoice: '380',
  depositInvoice: '386',
  creditNote: '381',
  depositCreditNote: '503',
};

/** UNTDID 4461. */
export const PAYMENT_MEANS: Record<PaymentMethod, string> = {
  cash: '10',
  cheque: '20',
  transfer: '30',
  card: '48',
};

export const TREATMENTS: Record<ClientCategory, string> = {
  consumer: 'B2C',
  frenchBusiness: 'B2B',
  foreignBusiness: 'B2BINT',
};

/** The VATEX list has no code for Guyane and Mayotte: the wording stands alone. */
export const EXEMPTION_CODES: Record<VatExemption['ground'], string | null> = {
  franchise: 'VATEX-FR-FRANCHISE',
  territory: null,
};

/** A service that is already paid, that follows a deposit, or that is to be paid. */
export function billingMode({ payment, deposits }: BillingSnapshot): string {
  if (payment) return 'S2';
  return deposits.length > 0 ? 'S4' : 'S1';
}

/** Standard-rated or exempt. */
export const vatCategoryCode = (rate: VatRate): string => (rate > 0 ? 'S' : 'E');

/** UNTDID 2475: on invoicing, or on payment. */
export const vatDueDateCode = ({ vatOnDebits }: LegalMentions): string =>
  vatOnDebits ? '5' : '72';

export const percentOf = (rate: VatRate): string => (rate / 100).toFixed(2);
