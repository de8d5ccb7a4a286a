import type { Client } from '@vtc/core/clients/client';
import Building2 from 'lucide-react-native/icons/building-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';
import { clientSummary } from './client-wording';
import { verificationBadge } from './verification-badge';

export function ClientRow({ client, onPress }: { client: Client; onPress(): void }): ReactNode {
  const badge = verificationBadge(client);
  return (
    <Row
      icon={client.type === 'company' ? Building2 : UserRound}
      title={client.name}
      detail={clientSummary(client)}
      trailing={badge && <Badge {...badge} />}
      onPress={onPress}
    />
  );
}
