import type { Client } from './client';

/** Decides an invoice's legal mentions, and how the sale reaches the tax office. */
export type ClientCategory = 'consumer' | 'frenchBusiness' | 'foreignBusiness';

export function clientCategory({
  type,
  address,
}: Pick<Client, 'type' | 'address'>): ClientCategory {
  if (type === 'private') return 'consumer';
  return address && address.country !== 'FR' ? 'foreignBusiness' : 'frenchBusiness';
}
