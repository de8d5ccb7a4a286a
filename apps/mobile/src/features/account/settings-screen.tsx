import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function SettingsScreen(): ReactNode {
  return <Screen title="Settings">{null}</Screen>;
}
