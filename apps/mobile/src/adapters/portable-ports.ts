import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import type { Ports } from '../ports/ports';
import { openExpoSqlite } from './expo-sqlite';

/** The adapters that Expo offers in a browser as on a phone. */
export const portablePorts: Pick<Ports, 'newId' | 'openSqlite' | 'onNetworkChange'> = {
  newId: randomUUID,
  openSqlite: openExpoSqlite,
  onNetworkChange(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
