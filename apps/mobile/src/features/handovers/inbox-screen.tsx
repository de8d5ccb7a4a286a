import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function InboxScreen(): ReactNode {
  return <Screen title="Inbox">{null}</Screen>;
}
