import { type ProofSnapshot, proofSnapshot } from '@vtc/core/documents/proof-snapshot';
import type { Id } from '@vtc/core/identifiers/id';
import { bookingProof } from '@vtc/core/orders/booking-proof';
import { err } from 'neverthrow';
import invariant from 'tiny-invariant';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { clientRecords } from '../clients/tables';
import { orderRecords } from '../orders/tables';
import { getProfile } from '../profile/get-profile';

/** A proof is never stored: it follows its order, whose time and place can still change. */
export async function proofOfOrder(read: DriverRead, id: Id): Outcome<ProofSnapshot> {
  const order = await orderRecords.find(read, id);
  if (!order) return err({ code: 'document_not_found' });
  const client = await clientRecords.find(read, order.clientId);
  invariant(client, 'an order keeps its client');
  return (await getProfile(read)).andThen((profile) => {
    const facts = { order, client, profile };
    return bookingProof(facts).map((proof) => proofSnapshot(proof, facts));
  });
}
