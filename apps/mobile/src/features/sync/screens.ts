import { SyncScreen } from './sync-screen';

export const syncScreens = { Sync: SyncScreen };
