import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function QuotesScreen(): ReactNode {
  return <Screen title="Quotes">{null}</Screen>;
}
