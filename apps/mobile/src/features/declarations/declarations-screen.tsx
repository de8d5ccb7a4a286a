import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function DeclarationsScreen(): ReactNode {
  return <Screen title="Declarations">{null}</Screen>;
}
