import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function PickupAlertsScreen(): ReactNode {
  return <Screen title="PickupAlerts">{null}</Screen>;
}
