import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ClientImportScreen(): ReactNode {
  return <Screen title="ClientImport">{null}</Screen>;
}
