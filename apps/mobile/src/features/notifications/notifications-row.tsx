import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';
import { usePushPermission } from './use-push-permission';

export function NotificationsRow(): ReactNode {
  const { permission = 'granted', ask } = usePushPermission();
  const isGranted = permission === 'granted';
  return (
    <Row
      title={isGranted ? 'Notifications' : 'Activer les notifications'}
      detail="Courses confiées, factures en retard"
      trailing={
        isGranted ? (
          <Badge tone="positive" label="Activées" />
        ) : (
          <Badge tone="warning" label="Désactivées" />
        )
      }
      onPress={ask}
    />
  );
}
