import type { BillingSnapshot } from '../documents/billing-snapshot';
import { chargesVat } from '../documents/legal-mentions';

/**
 * How a sale and its payments reach the tax office. It goes by the document as frozen at issue, so
 * editing a client or the profile never moves an invoice's payments to another channel.
 */
export function channelOf(sale: BillingSnapshot): 'eInvoicing' | 'eReporting' | 'none' {
  if (sale.mentions.vatExemption?.ground === 'territory' && !chargesVat(sale)) return 'none';
  return sale.buyer.category === 'frenchBusiness' ? 'eInvoicing' : 'eReporting';
}
