import { type Problem, toProblem } from '@vtc/core/contract/problems';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import { eq } from 'drizzle-orm';
import { noop } from 'es-toolkit/function/noop';
import { err, type Result } from 'neverthrow';
import type { Ports } from '../ports/ports';
import type { Session } from '../session/session';
import { attemptOnce, forgetOldAttempts, type Intent, type RequestScreen } from './attempt-once';
import type { AllLocalData, Command } from './command';
import { enqueue } from './enqueue';
import { type Db, openLocalDatabase } from './local-database';
import { loadNotes, type Notes } from './notes';
import { oneAtATime } from './one-at-a-time';
import { type PullProgress, pullChanges } from './pull-changes';
import { pushCommands } from './push-commands';
import { type Decision, decideOnRefusal } from './refusals';
import type { SyncContext } from './sync-context';
import { outbox } from './tables';

const HAS_SYNCED = 'sync.complete';

export interface SyncStatus {
  /** Whether this phone has ever received all of the driver's records. */
  hasSynced: boolean;
  /** Why the last sync stopped short, if it did. */
  problem: Problem | null;
  /** What has come in since the app started. */
  progress: PullProgress | null;
}

export interface DeviceListener {
  /** The mirror or the outbox changed. */
  onChange(): Promise<void>;
  onStatus(status: SyncStatus): void;
}

/** One driver's records on this phone, and the only way to change them. */
export interface Device {
  db: Db;
  notes: Notes;
  /** Saves changes on the phone, all or none. The next sync sends them. */
  save<R extends Route>(
    command: Command<R>,
    ...requests: RequestOf<R>[]
  ): Promise<Result<void, Problem>>;
  hasOutbox(): Promise<boolean>;
  decide(position: number, decision: Decision): Promise<Result<void, Problem>>;
  /** Sends the outbox and brings the mirror up to date. */
  sync(): Promise<Result<void, Problem>>;
  /** Asks the server for something that cannot be done offline, then mirrors its effects. */
  perform<R extends Route>(
    route: R,
    intent: Intent<R>,
    screen?: RequestScreen,
  ): Promise<Result<AnswerOf<R>, Problem>>;
  erase(): Promise<void>;
}

export async function openDevice(
  ports: Pick<Ports, 'clock' | 'newId' | 'openSqlite'>,
  { driverId, call }: Session,
  data: AllLocalData,
  listener: DeviceListener,
): Promise<Device> {
  const database = await openLocalDatabase(await ports.openSqlite(`driver-${driverId}.db`));
  const context: SyncContext = {
    ...database,
    clock: ports.clock,
    newId: ports.newId,
    driverId,
    data,
    call,
  };
  const { db } = database;
  const notes = await loadNotes(db);

  const hasOutbox = async (): Promise<boolean> => (await db.$count(outbox)) > 0;
  let progress: PullProgress | null = null;
  const report = (problem: Problem | null): void =>
    listener.onStatus({ hasSynced: notes.get(HAS_SYNCED) === true, problem, progress });

  async function exchange(): Promise<Result<void, Problem>> {
    let hasChanged = await hasOutbox();
    const pull = (): Promise<Result<void, Problem>> =>
      pullChanges(context, ({ received, total }) => {
        hasChanged = true;
        progress = {
          received: received + (progress?.received ?? 0),
          total: progress?.total ?? total,
        };
        report(null);
      });

    // Pulling comes first, so that a server restored from a backup is noticed before it is written to.
    let result = await pull();
    if (result.isOk() && (await db.$count(outbox, eq(outbox.state, 'queued'))) > 0) {
      hasChanged = true;
      result = await pushCommands(context);
      if (result.isOk()) result = await pull();
    }
    if (hasChanged) await listener.onChange();
    if (result.isOk()) {
      await forgetOldAttempts(context);
      if (!notes.get(HAS_SYNCED)) await notes.set(HAS_SYNCED, true);
    }
    report(result.isErr() ? result.error : null);
    return result;
  }

  const sync = oneAtATime(() =>
    exchange().catch((fault: unknown) => {
      report(toProblem({ code: 'phone_fault' }));
      throw fault;
    }),
  );

  async function syncAfterReply(result: Result<unknown, Problem>): Promise<void> {
    // A refusal is synced too: its cause is often something that another device did.
    // A phone too full to mirror a payment must still say that it was made, or it is made again.
    if (result.isOk() || result.error.code !== 'unreachable') await sync().catch(noop);
    else report(result.error);
  }

  report(null);
  return {
    db,
    notes,
    sync,
    hasOutbox,
    erase: database.erase,
    async save(command, ...requests) {
      const saved = await enqueue(context, command, requests);
      await listener.onChange();
      return saved;
    },
    async decide(position, decision) {
      const decided = await decideOnRefusal(context, position, decision);
      await listener.onChange();
      return decided;
    },
    async perform(route, intent, screen) {
      if (await hasOutbox()) {
        const flushed = await sync();
        if (flushed.isErr()) return err(flushed.error);
      }
      return attemptOnce(context, route, intent, { screen, onReply: syncAfterReply });
    },
  };
}
