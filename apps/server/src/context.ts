import type { Clock } from '@vtc/core/calendar/clock';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { BulkThrottle } from './http/bulk-throttle';
import type { ShareWork } from './jobs/shared-work';
import type { ApprovedPlatform } from './ports/approved-platform';
import type { CompanyLookup } from './ports/company-lookup';
import type { FileStore } from './ports/file-store';
import type { Geocoder } from './ports/geocoder';
import type { Mailer } from './ports/mailer';
import type { PushChannels } from './ports/push-channels';
import type { Renderer } from './ports/renderer';
import type { Stores } from './ports/stores';
import type { VatCheck } from './ports/vat-check';
import type { RateLimits } from './security/rate-limits';
import type { Signer } from './security/signer';

/** The clock and everything outside the process. Only an entry point builds these. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  files: FileStore;
  renderer: Renderer;
  companyLookup: CompanyLookup;
  vatCheck: VatCheck;
  geocoder: Geocoder;
  stores: Stores;
  pushChannels: PushChannels;
  /** Null where the operator has set up none. */
  platform: ApprovedPlatform | null;
}

/** What routes and jobs work with. */
export interface Context extends Ports, Database {
  log: Logger;
  signer: Signer;
  rateLimits: RateLimits;
  shareWork: ShareWork;
  bulkThrottle: BulkThrottle;
  /** The full address of one of this server's paths, as the outside world reaches it. */
  publicUrlOf(path: string): string;
}
