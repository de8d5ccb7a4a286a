import type { Instant } from '@vtc/core/calendar/instant';
import type { Id } from '@vtc/core/identifiers/id';
import type { LifecycleEvent } from '@vtc/core/platform/lifecycle';
import type { ResultAsync } from 'neverthrow';

export interface FlowFile {
  /** An invoice or credit note, a lifecycle status, or an e-report. */
  syntax: 'Factur-X' | 'CDAR' | 'FRR';
  content: Buffer;
}

export interface Flow extends FlowFile {
  /** Without its extension. */
  name: string;
  trackingId: string;
}

/** What the platform's technical checks made of a flow. A `reason` is in French. */
export type Acknowledgement =
  | { code: 'pending' }
  | { code: 'accepted'; submittedAt: Instant }
  | { code: 'rejected'; reason: string };

/** After `unavailable`, the platform may or may not have acted. A call that is `denied` did nothing. */
export type PlatformFailure = { code: 'unavailable' } | { code: 'denied'; reason: string };

export type PlatformAnswer<Value> = ResultAsync<Value, PlatformFailure>;

export interface PlatformSession {
  /** The electronic address at which that establishment receives invoices, if it has one. */
  findAddress(siret: string): PlatformAnswer<string | null>;
  /** Answers with the flow's id. A platform takes the same flow twice: call `findFlow` first. */
  postFlow(flow: Flow): PlatformAnswer<string>;
  /** The id of the flow posted under that tracking id, if there is one. */
  findFlow(trackingId: string): PlatformAnswer<string | null>;
  acknowledgementOf(flowId: string): PlatformAnswer<Acknowledgement>;
  /** Oldest first. */
  eventsAfter(moment: Instant): PlatformAnswer<LifecycleEvent[]>;
}

/** A « plateforme agréée »: only one of them may carry invoices and reports to the tax office. */
export interface ApprovedPlatform {
  name: string;
  /** The four characters under which the tax office has registered it. */
  registration: string;
  /** The platform checks who a driver is when it enrols them, under this id. */
  actingFor(driverId: Id): PlatformSession;
}
