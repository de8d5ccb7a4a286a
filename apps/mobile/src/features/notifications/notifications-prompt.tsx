import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { usePushPermission } from './use-push-permission';

/** Asks for the permission where its use is plain to see. `children` says what it would bring. */
export function NotificationsPrompt({ children }: { children: string }): ReactNode {
  const { permission = 'granted', ask } = usePushPermission();
  if (permission === 'granted') return null;
  return <Notice action={{ label: 'Activer les notifications', onPress: ask }}>{children}</Notice>;
}
