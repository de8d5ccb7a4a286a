import { createApiClient } from '@vtc/core/contract/api-client';
import { routes } from '@vtc/core/contract/routes';
import { Destination } from '@vtc/core/notifications/notification';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { SERVER_QUERIES } from '../../data/query-client';
import type { Ports } from '../../ports/ports';
import { isOfflineAtom, workspaceAtom } from '../../session/atoms';
import { usePorts, useWorkspace } from '../../session/contexts';
import { openDestination } from './open-destination';

async function forgetThisPhone({ push, serverUrl, fetch }: Ports): Promise<void> {
  const body = await push.token();
  if (body) await createApiClient(serverUrl, fetch)(routes.removeDeviceToken, { body });
  await push.unregister();
}

/** Registers the phone for as long as the driver is signed in, and acts on its notifications. */
export function usePush(): void {
  const ports = usePorts();
  const { push } = ports;
  const { session, device, queryClient } = useWorkspace();
  const store = useStore();
  const isOffline = useAtomValue(isOfflineAtom);

  // Whatever the permission, so that granting it later in the system's settings is enough.
  useEffect(() => {
    if (isOffline) return;
    void push.token().then((body) => body && session.call(routes.registerDeviceToken, { body }));
  }, [push, session, isOffline]);

  useEffect(
    () => () => {
      const hasSignedOut = store.get(workspaceAtom)?.session !== session;
      if (hasSignedOut) void forgetThisPhone(ports);
    },
    [ports, session, store],
  );

  useEffect(() => {
    function catchUp(): void {
      void device.sync();
      void queryClient.invalidateQueries({
        queryKey: [SERVER_QUERIES, routes.listPartnerships.path],
      });
    }
    return push.listen({
      onReceived: catchUp,
      onOpened(data) {
        catchUp();
        const { data: destination } = Destination.safeParse(data);
        if (destination) openDestination(destination);
      },
    });
  }, [push, device, queryClient]);
}
