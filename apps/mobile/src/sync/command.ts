import type { Refusal } from '@vtc/core/contract/problems';
import type { CheckedRequestOf, Route } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import type { Change, RecordKind, RecordOf } from '@vtc/core/sync/records';
import type { Result } from 'neverthrow';
import invariant from 'tiny-invariant';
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
  /** Runs once, before queuing, so the driver sees a refusal while the form is still open. */
  validate?(record: RecordOf<Kind>, request: CheckedRequestOf<R>): Result<unknown, Refusal>;
}

/** What one folder of `features/` keeps on the phone. */
export interface LocalData {
  collections: Collection[];
  commands: Command[];
}

/** One use of a command, with its checked request. */
export interface Write {
  command: string;
  request: { params?: { id?: Id }; body?: object };
}

/** Turns what this phone has and a restored server lacks into the writes that bring it back. */
export type Resend = (pairs: { mine: Change; theirs: Change['record'] }[]) => {
  writes: Write[];
  lost: Change[];
};

export interface AllLocalData extends LocalData {
  resend: Resend;
}

/** Stored in the outbox, so it must mean the same in every later release. */
export const commandName = ({ route }: { route: Route }): string => `${route.method} ${route.path}`;

export function commandNamed({ commands }: LocalData, name: string): Command {
  const command = commands.find((candidate) => commandName(candidate) === name);
  invariant(command, 'a command is listed in its feature’s local data, and stays so once released');
  return command;
}

export function collectionOf({ collections }: LocalData, kind: RecordKind): Collection {
  const collection = collections.find((candidate) => candidate.kind === kind);
  invariant(collection, 'a command concerns a kind of record that the phone keeps');
  return collection;
}

/** The records that a request or a record refers to, and so depends on. */
export function idsIn(value: object | null): Id[] {
  return JSON.stringify(value).match(/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];
}
