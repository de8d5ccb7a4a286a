import { createApiClient } from '@vtc/core/contract/api-client';
import type { Tokens } from '@vtc/core/contract/features/sign-in';
import { type Problem, toProblem } from '@vtc/core/contract/problems';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import { routes } from '@vtc/core/contract/routes';
import type { Id } from '@vtc/core/identifiers/id';
import { err, ok, type Result } from 'neverthrow';
import invariant from 'tiny-invariant';
import type { Ports } from '../ports/ports';

export const SESSION_SECRET = 'session';

type SessionPorts = Pick<Ports, 'serverUrl' | 'fetch' | 'secrets'>;

export interface SignIn extends Tokens {
  email: string;
}

/** Who is signed in on this phone. It outlives its tokens: an expired sign-in hides no record. */
export interface Session {
  driverId: Id;
  email: string;
  /** Calls the server as this driver, renewing the access token when needed. */
  call<R extends Route>(
    route: R,
    request: RequestOf<R>,
    idempotencyKey?: string,
  ): Promise<Result<AnswerOf<R>, Problem>>;
  /** Takes new tokens for the same driver. */
  renew(tokens: Tokens): Promise<void>;
  end(): Promise<void>;
}

function sessionOf(
  { serverUrl, fetch, secrets }: SessionPorts,
  { email, ...first }: SignIn,
): Session {
  const api = createApiClient(serverUrl, fetch);
  let tokens: Tokens = first;
  let hasEnded = false;
  let refreshing: Promise<Result<void, Problem>> | undefined;

  async function renew(next: Tokens): Promise<void> {
    invariant(next.driverId === first.driverId, 'a session serves one driver');
    if (hasEnded) return;
    // Saved before it is used: the server ends a session whose phone falls two tokens behind.
    await secrets.set(SESSION_SECRET, JSON.stringify({ ...next, email }));
    tokens = next;
  }

  async function refresh(): Promise<Result<void, Problem>> {
    const answer = await api(routes.refreshTokens, { body: { refreshToken: tokens.refreshToken } });
    return answer.isOk() ? ok(await renew(answer.value)) : err(answer.error);
  }

  return {
    driverId: first.driverId,
    email,
    renew,
    async call(route, request, idempotencyKey) {
      if (hasEnded) return err(toProblem({ code: 'sign_in_required' }));
      const { accessToken } = tokens;
      const answer = await api(route, request, { accessToken, idempotencyKey });
      if (answer.isOk() || answer.error.code !== 'sign_in_required') return answer;

      if (tokens.accessToken === accessToken) {
        refreshing ??= refresh().finally(() => {
          refreshing = undefined;
        });
        const refreshed = await refreshing;
        if (refreshed.isErr()) return err(refreshed.error);
      }
      return api(route, request, { accessToken: tokens.accessToken, idempotencyKey });
    },
    async end() {
      hasEnded = true;
      await secrets.remove(SESSION_SECRET);
      // Not awaited: a driver can sign out with no network, and the token then expires unused.
      void api(routes.signOut, { body: { refreshToken: tokens.refreshToken } });
    },
  };
}

export async function startSession(ports: SessionPorts, signIn: SignIn): Promise<Session> {
  const session = sessionOf(ports, signIn);
  await session.renew(signIn);
  return session;
}

export async function resumeSession(ports: SessionPorts): Promise<Session | null> {
  const saved = await ports.secrets.get(SESSION_SECRET);
  return saved === null ? null : sessionOf(ports, JSON.parse(saved));
}
