import { err, type Result } from 'neverthrow';
import { z } from 'zod';
import { callService, readJson, type ServiceReply, type ServiceRequest } from '../http';

export interface ClientCredentials {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

type Token = Promise<Result<string, 'unavailable'>>;
type Reply = Promise<Result<ServiceReply, 'unavailable'>>;

const TokenReply = z.object({ access_token: z.string() });

async function requestToken(credentials: ClientCredentials, timeoutMs: number): Token {
  const { tokenUrl, clientId, clientSecret } = credentials;
  const basic = btoa(`${encodeURIComponent(clientId)}:${encodeURIComponent(clientSecret)}`);
  const reply = await callService(tokenUrl, {
    method: 'POST',
    headers: { authorization: `Basic ${basic}` },
    body: new URLSearchParams({ grant_type: 'client_credentials' }),
    timeoutMs,
  });
  return reply.andThen((body) => readJson(body, TokenReply)).map((body) => body.access_token);
}

/** `callService` with an OAuth2 token, which is shared by all calls and renewed when refused. */
export function authorizedCalls(
  credentials: ClientCredentials,
): (url: string, request: ServiceRequest) => Reply {
  let current: Token | undefined;

  async function attempt(url: string, request: ServiceRequest): Reply {
    current ??= requestToken(credentials, request.timeoutMs);
    const used = current;
    const token = await used;
    const reply = token.isOk()
      ? await callService(url, {
          ...request,
          headers: { ...request.headers, authorization: `Bearer ${token.value}` },
        })
      : err(token.error);
    if (current === used && (token.isErr() || isUnauthorized(reply))) current = undefined;
    return reply;
  }

  return async (url, request) => {
    const reply = await attempt(url, request);
    return isUnauthorized(reply) ? attempt(url, request) : reply;
  };
}

function isUnauthorized(reply: Awaited<Reply>): boolean {
  return reply.isOk() && reply.value.status === 401;
}
