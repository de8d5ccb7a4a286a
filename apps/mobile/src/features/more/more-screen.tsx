import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function MoreScreen(): ReactNode {
  return <Screen title="More">{null}</Screen>;
}
