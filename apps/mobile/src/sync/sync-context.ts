import type { Id } from '@vtc/core/identifiers/id';
import type { Ports } from '../ports/ports';
import type { Session } from '../session/session';
import type { AllLocalData } from './command';
import type { LocalDatabase } from './local-database';

/** What the sync code works with, for one driver on one phone. */
export interface SyncContext extends LocalDatabase, Pick<Ports, 'clock' | 'newId'> {
  driverId: Id;
  data: AllLocalData;
  call: Session['call'];
}
