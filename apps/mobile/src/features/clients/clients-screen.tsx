import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ClientsScreen(): ReactNode {
  return <Screen title="Clients">{null}</Screen>;
}
