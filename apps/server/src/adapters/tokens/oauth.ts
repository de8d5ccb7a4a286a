import type { Result } from 'neverthrow';
import { z } from 'zod';
import { callService, readJson, type ServiceReply, type ServiceRequest } from '../http';
import { sharedToken, type Token } from './shared-token';

export interface ClientCredentials {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

export type AuthorizedCall = (
  url: string,
  request?: Omit<ServiceRequest, 'timeoutMs'>,
) => Promise<Result<ServiceReply, 'unavailable'>>;

const Grant = z.object({ access_token: z.string() });

export function withBearerToken(
  issue: () => Promise<Result<Token, 'unavailable'>>,
  timeoutMs: number,
): AuthorizedCall {
  const withToken = sharedToken<ServiceReply>({
    issue,
    refusesToken: ({ status }) => status === 401,
  });
  return (url, request) =>
    withToken((token) => {
      const headers = { ...request?.headers, authorization: `Bearer ${token}` };
      return callService(url, { ...request, headers, timeoutMs });
    });
}

/** RFC 6749, section 4.4. */
export function asOAuthClient(
  { tokenUrl, clientId, clientSecret }: ClientCredentials,
  timeoutMs: number,
): AuthorizedCall {
  const basic = btoa(`${encodeURIComponent(clientId)}:${encodeURIComponent(clientSecret)}`);
  return withBearerToken(async () => {
    const reply = await callService(tokenUrl, {
      method: 'POST',
      headers: { authorization: `Basic ${basic}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
      timeoutMs,
    });
    return reply
      .andThen((received) => readJson(received, Grant))
      .map((grant) => ({ text: grant.access_token }));
  }, timeoutMs);
}
