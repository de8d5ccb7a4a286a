import { type Problem, toProblem } from '@vtc/core/contract/problems';
import { atom } from 'jotai';
import { err, ok, type Result } from 'neverthrow';
import type { Ports } from '../ports/ports';
import type { SyncStatus } from '../sync/device';
import { resumeSession, type Session, type SignIn, startSession } from './session';
import { eraseWorkspace, openWorkspace, type Workspace } from './workspace';

/** Null while nobody is signed in. */
export const workspaceAtom = atom<Workspace | null>(null);

export const syncStatusAtom = atom<SyncStatus>({ hasSynced: false, problem: null, progress: null });
export const hasSyncedAtom = atom((get) => get(syncStatusAtom).hasSynced);
export const isOfflineAtom = atom((get) => get(syncStatusAtom).problem?.code === 'unreachable');

const enterAtom = atom(null, async (_, set, ports: Ports, session: Session) => {
  set(workspaceAtom, await openWorkspace(ports, session, (status) => set(syncStatusAtom, status)));
});

export const resumeAtom = atom(null, async (_, set, ports: Ports) => {
  const session = await resumeSession(ports);
  if (session) await set(enterAtom, ports, session);
});

export const signOutAtom = atom(null, async (get, set, ports: Ports) => {
  const workspace = get(workspaceAtom);
  set(workspaceAtom, null);
  if (workspace) await eraseWorkspace(ports, workspace);
});

/**
 * Renews the session if `driverId` is unchanged. Otherwise replaces the workspace, or returns
 * `account_replaced` if its outbox is not empty.
 */
export const signInAtom = atom(
  null,
  async (get, set, ports: Ports, signIn: SignIn): Promise<Result<void, Problem>> => {
    const current = get(workspaceAtom);
    if (current?.session.driverId === signIn.driverId)
      return ok(await current.session.renew(signIn));
    if (await current?.device.hasOutbox()) return err(toProblem({ code: 'account_replaced' }));
    await set(signOutAtom, ports);
    return ok(await set(enterAtom, ports, await startSession(ports, signIn)));
  },
);
