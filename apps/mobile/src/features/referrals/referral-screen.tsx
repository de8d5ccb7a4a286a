import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ReferralScreen(): ReactNode {
  return <Screen title="Referral">{null}</Screen>;
}
