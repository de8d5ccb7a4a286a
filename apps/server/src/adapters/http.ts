import { APP_NAME } from '@vtc/core/app-name';
import { err, ok, type Result } from 'neverthrow';
import type { z } from 'zod';

export const TIMEOUT_WHILE_DRIVER_WAITS_MS = 5_000;
export const TIMEOUT_IN_JOB_MS = 30_000;

export interface ServiceReply {
  status: number;
  headers: Headers;
  text: string;
}

export interface ServiceRequest extends Pick<RequestInit, 'method' | 'body'> {
  headers?: Record<string, string>;
  timeoutMs: number;
}

/** One call to an outside service. Silence or a cut connection is `unavailable`, never a "no". */
export async function callService(
  url: string | URL,
  { timeoutMs, headers, ...request }: ServiceRequest,
): Promise<Result<ServiceReply, 'unavailable'>> {
  try {
    const response = await fetch(url, {
      ...request,
      headers: { 'user-agent': `${APP_NAME} (VTC invoicing)`, ...headers },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return ok({ status: response.status, headers: response.headers, text: await response.text() });
  } catch {
    return err('unavailable');
  }
}

/** A body that is not JSON, or not of the expected shape, is `unavailable` too. */
export function readJson<Body>(
  reply: Pick<ServiceReply, 'text'>,
  shape: z.ZodType<Body>,
): Result<Body, 'unavailable'> {
  try {
    return ok(shape.parse(JSON.parse(reply.text)));
  } catch {
    return err('unavailable');
  }
}
