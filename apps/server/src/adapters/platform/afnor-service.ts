import { randomUUID } from 'node:crypto';
import { err, ok, ResultAsync } from 'neverthrow';
import type { z } from 'zod';
import type { PlatformAnswer } from '../../ports/approved-platform';
import { readJson, type ServiceReply } from '../http';
import type { AuthorizedCall } from '../tokens/oauth';
import { failureOf, UNAVAILABLE } from './afnor-replies';

/** One of the platform's two APIs, called for one organization. A body makes the call a POST. */
export interface AfnorService {
  call(path: string, body?: object): PlatformAnswer<ServiceReply>;
  json<Body>(shape: z.ZodType<Body>, path: string, body?: object): PlatformAnswer<Body>;
}

interface ServiceOptions {
  send: AuthorizedCall;
  organizationId: string;
}

export function afnorService(url: string, { send, organizationId }: ServiceOptions): AfnorService {
  function call(path: string, body?: object): PlatformAnswer<ServiceReply> {
    const isForm = body instanceof FormData;
    const reply = send(url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'request-id': randomUUID(),
        'organization-id': organizationId,
        ...(body && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    return new ResultAsync(reply)
      .mapErr(() => UNAVAILABLE)
      .andThen((answer) => {
        const failure = failureOf(answer);
        return failure ? err(failure) : ok(answer);
      });
  }

  return {
    call,
    json: (shape, path, body) =>
      call(path, body).andThen((reply) => readJson(reply, shape).mapErr(() => UNAVAILABLE)),
  };
}
