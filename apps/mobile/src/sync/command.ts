import type { CheckedRequestOf, Route } from '@vtc/core/contract/route';
import type { RecordKind, RecordOf } from '@vtc/core/sync/records';
import type { Collection } from './collection';

/**
 * A write that needs no network. It concerns one record: the one whose `id` is in its path or its
 * body or, with neither, the one that has the driver's own id.
 */
export interface Command<R extends Route = Route, Kind extends RecordKind = RecordKind> {
  route: R;
  kind: Kind;
  /** Names the change to the driver if the server refuses it: « Nouveau client ». */
  label: string;
  /**
   * The record as the server will make it; null for none. It is replayed whenever the server's
   * version arrives, which may already hold this very change or a rival one, so it never throws.
   */
  apply(record: RecordOf<Kind> | null, request: CheckedRequestOf<R>): RecordOf<Kind> | null;
}

/** What one folder of `features/` keeps on the phone. */
export interface LocalData {
  collections: Collection[];
  commands: Command[];
}

/** Stored in the outbox, so it must mean the same in every later release. */
export const commandName = ({ route }: Command): string => `${route.method} ${route.path}`;
