import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function OrderEditorScreen(_: { orderId?: string; clientId?: string }): ReactNode {
  return <Screen title="OrderEditor">{null}</Screen>;
}
