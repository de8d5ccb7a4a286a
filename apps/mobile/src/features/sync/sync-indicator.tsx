import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { syncStatusAtom } from '../../session/atoms';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Touchable } from '../../ui/touchable';
import { useOutbox } from './use-outbox';

/** Null when there is nothing to say. */
export function useSyncBadge(): BadgeProps | null {
  const { problem } = useAtomValue(syncStatusAtom);
  const { queued = 0, refused = [] } = useOutbox().data ?? {};
  if (refused.length > 0) return { tone: 'danger', label: `${refused.length} à vérifier` };
  if (problem?.code === 'sign_in_required') return { tone: 'warning', label: 'Connexion expirée' };
  const words = [problem && 'Hors ligne', queued > 0 && `${queued} en attente`].filter(Boolean);
  return words.length > 0 ? { tone: 'muted', label: words.join('\n') } : null;
}

/** For the header of each tab. */
export function SyncIndicator(): ReactNode {
  const badge = useSyncBadge();
  return (
    badge && (
      <Touchable onPress={() => navigate('Sync')}>
        <Badge {...badge} />
      </Touchable>
    )
  );
}
