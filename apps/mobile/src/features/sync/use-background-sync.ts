import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePorts, useWorkspace } from '../../session/contexts';

const SYNC_EVERY_MS = 20_000;

/** Syncs at launch, on coming back to the app, when the network changes, and at intervals. */
export function useBackgroundSync(): void {
  const { onNetworkChange } = usePorts();
  const { device, queryClient } = useWorkspace();

  useEffect(() => {
    function catchUp(): void {
      void device.sync();
      void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.keep === true });
    }
    void device.sync();
    const timer = setInterval(device.sync, SYNC_EVERY_MS);
    const waking = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const stopWatchingNetwork = onNetworkChange(catchUp);
    return () => {
      clearInterval(timer);
      waking.remove();
      stopWatchingNetwork();
    };
  }, [device, queryClient, onNetworkChange]);
}
