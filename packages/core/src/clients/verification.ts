import { isEuropeanVatNumber } from '../identifiers/vat-number';
import type { Client } from './client';
import { clientCategory } from './client-category';

export type Verification = 'missing' | 'pending' | 'confirmed' | 'rejected';

/** Null for a client who has no SIRET to give. */
export function siretVerification(client: Client): Verification | null {
  if (clientCategory(client) !== 'frenchBusiness') return null;
  if (!client.siret) return 'missing';
  if (client.siretVerified) return 'confirmed';
  return client.siretCheckedAt ? 'rejected' : 'pending';
}

/** Null when there is nothing that VIES could check. */
export function vatVerification({
  vatNumber,
  vatValid,
}: Client): Exclude<Verification, 'missing'> | null {
  if (!vatNumber || !isEuropeanVatNumber(vatNumber)) return null;
  if (vatValid === null) return 'pending';
  return vatValid ? 'confirmed' : 'rejected';
}

export const awaitsVerification = (client: Client): boolean =>
  siretVerification(client) === 'pending' || vatVerification(client) === 'pending';
