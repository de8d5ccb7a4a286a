import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ClientScreen(_: { clientId: string }): ReactNode {
  return <Screen title="Client">{null}</Screen>;
}
