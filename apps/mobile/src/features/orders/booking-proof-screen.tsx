import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function BookingProofScreen(_: { orderId: string }): ReactNode {
  return <Screen title="BookingProof">{null}</Screen>;
}
