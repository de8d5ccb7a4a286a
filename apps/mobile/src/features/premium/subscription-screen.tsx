import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function SubscriptionScreen(): ReactNode {
  return <Screen title="Subscription">{null}</Screen>;
}
