import type { Client } from './client';
import { clientCategory } from './client-category';

export type BuyerMention = 'siret' | 'address';

/**
 * What an invoice must say of a business and this record lacks (C. com. L441-9). A ride can be
 * booked without it: only invoicing waits.
 */
export function missingMention(client: Client): BuyerMention | null {
  const category = clientCategory(client);
  if (category === 'frenchBusiness' && !client.siret) return 'siret';
  return category !== 'consumer' && !client.address ? 'address' : null;
}
