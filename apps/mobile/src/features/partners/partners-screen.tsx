import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function PartnersScreen(): ReactNode {
  return <Screen title="Partners">{null}</Screen>;
}
