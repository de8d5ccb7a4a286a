import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function PlatformScreen(): ReactNode {
  return <Screen title="Platform">{null}</Screen>;
}
