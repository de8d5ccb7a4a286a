import type { RecordKind, RecordOf } from '@vtc/core/sync/records';
import type { OwnedRecords } from '../database/owned-records';
import type { Handler } from '../http/handlers';
import type { Job, Sweep } from '../jobs/job';

/** Where the change feed reads each kind of mirrored record. */
export type Feeds = { [Kind in RecordKind]?: Pick<OwnedRecords<RecordOf<Kind>>, 'findAll'> };

/** What one folder of `features/` adds to the server. */
export interface Feature {
  handlers?: Handler[];
  jobs?: Job[];
  sweeps?: Sweep[];
  feeds?: Feeds;
}
