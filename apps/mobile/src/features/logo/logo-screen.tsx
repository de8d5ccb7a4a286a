import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function LogoScreen(): ReactNode {
  return <Screen title="Logo">{null}</Screen>;
}
