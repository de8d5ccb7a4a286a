import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { PushPermission } from '../../ports/push';
import { usePorts } from '../../session/contexts';

export function usePushPermission(): { permission: PushPermission | undefined; ask(): void } {
  const { push } = usePorts();
  const { data, refetch } = useQuery({ queryKey: ['push permission'], queryFn: push.permission });

  // The driver may be back from the system's settings.
  useEffect(() => {
    const waking = AppState.addEventListener('change', () => refetch());
    return () => waking.remove();
  }, [refetch]);

  return { permission: data, ask: () => void push.askPermission().then(() => refetch()) };
}
