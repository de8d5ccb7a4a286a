import type { QueryClient } from '@tanstack/react-query';
import { restoreKeptAnswers } from '../data/kept-answers';
import { createQueryClient, LOCAL_QUERIES } from '../data/query-client';
import { localData } from '../features/local-data';
import type { Ports } from '../ports/ports';
import { type Device, openDevice, type SyncStatus } from '../sync/device';
import { oneAtATime } from '../sync/one-at-a-time';
import type { Session } from './session';

/** All that belongs to the signed-in driver. The next account gets another, and inherits nothing. */
export interface Workspace {
  session: Session;
  device: Device;
  queryClient: QueryClient;
}

export async function openWorkspace(
  ports: Ports,
  session: Session,
  onStatus: (status: SyncStatus) => void,
): Promise<Workspace> {
  const queryClient = createQueryClient();
  const device = await openDevice(ports, session, localData, {
    onStatus,
    // Serialized: a concurrent call would cancel the refetch, and a save would end on stale data.
    onChange: oneAtATime(async () => {
      // A first read that is under way may predate the change, and invalidating would not restart it.
      await queryClient.cancelQueries({ queryKey: [LOCAL_QUERIES] });
      await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERIES] });
    }),
  });
  await restoreKeptAnswers(queryClient, device.notes);
  return { session, device, queryClient };
}

/** Ends the session and leaves nothing of the driver on the phone. */
export async function eraseWorkspace(
  ports: Ports,
  { session, device, queryClient }: Workspace,
): Promise<void> {
  await session.end();
  queryClient.clear();
  await device.erase();
  ports.sharing.eraseDownloads();
  await ports.alarms.erase();
}
