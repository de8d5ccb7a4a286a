import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ClientEditorScreen(_: { clientId?: string; newCompanyId?: string }): ReactNode {
  return <Screen title="ClientEditor">{null}</Screen>;
}
