import { LRUCache } from 'lru-cache';
import { err, type Result } from 'neverthrow';
import PQueue from 'p-queue';
import {
  callService,
  type ServiceReply,
  type ServiceRequest,
  TIMEOUT_WHILE_DRIVER_WAITS_MS,
} from './http';

const DEFAULT_PAUSE_SECONDS = 5;
const MOST_CACHED_ANSWERS = 5_000;
const HOUR_MS = 3_600_000;

export interface PublicServiceOptions {
  /** By default, the official address. */
  baseUrl?: string;
  timeoutMs?: number;
}

interface Manners extends PublicServiceOptions {
  baseUrl: string;
  callsPerSecond: number;
  callsAtOnce?: number;
}

interface PublicRequest extends Omit<ServiceRequest, 'timeoutMs'> {
  query?: Record<string, string>;
}

type Answer<Value> = Promise<Result<Value, 'unavailable'>>;

/**
 * Calls a free service that limits each network address, which all our drivers share. Calls wait
 * their turn, within their time-out, and none is made while the service has asked for a pause.
 */
export function publicService({
  baseUrl,
  timeoutMs = TIMEOUT_WHILE_DRIVER_WAITS_MS,
  callsPerSecond,
  callsAtOnce = Number.POSITIVE_INFINITY,
}: Manners): (path: string, request: PublicRequest) => Answer<ServiceReply> {
  const turns = new PQueue({
    concurrency: callsAtOnce,
    intervalCap: callsPerSecond,
    interval: 1_000,
    strict: true,
  });
  let pausedUntil = 0;

  async function send(path: string, { query, ...request }: PublicRequest): Answer<ServiceReply> {
    if (performance.now() < pausedUntil) return err('unavailable');
    const url = new URL(baseUrl + path);
    url.search = String(new URLSearchParams(query));
    const reply = await callService(url, { ...request, timeoutMs });
    if (reply.isErr() || reply.value.status !== 429) return reply;

    const seconds = Number(reply.value.headers.get('retry-after')) || DEFAULT_PAUSE_SECONDS;
    pausedUntil = performance.now() + seconds * 1_000;
    return err('unavailable');
  }

  return (path, request) =>
    turns
      .add(() => send(path, request), { signal: AbortSignal.timeout(timeoutMs) })
      .catch(() => err('unavailable' as const));
}

/** Keeps answers, never failures. */
export function cached<Question extends unknown[], Value>(
  { hours }: { hours: number },
  ask: (...question: Question) => Answer<Value>,
): (...question: Question) => Answer<Value> {
  const answers = new LRUCache<string, Awaited<Answer<Value>>>({
    max: MOST_CACHED_ANSWERS,
    ttl: hours * HOUR_MS,
  });
  return async (...question) => {
    const key = JSON.stringify(question);
    const known = answers.get(key);
    if (known) return known;
    const answer = await ask(...question);
    if (answer.isOk()) answers.set(key, answer);
    return answer;
  };
}
