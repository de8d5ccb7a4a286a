import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function FlatFaresScreen(): ReactNode {
  return <Screen title="FlatFares">{null}</Screen>;
}
