import type { Readable } from 'node:stream';
import type { AnswerOf, CheckedRequestOf, Download, Route } from '@vtc/core/contract/route';
import { isPremium } from '@vtc/core/premium/is-premium';
import { err } from 'neverthrow';
import invariant from 'tiny-invariant';
import type { Context } from '../context';
import { type DriverRead, type DriverWrite, readAs } from '../database/driver-scope';
import { type Outcome, type WriteRequest, writeAs } from '../database/write-path';
import type { RateLimits } from '../security/rate-limits';

/** The answer of a `Download` route. */
export interface ServedFile {
  /** By default, 200. */
  status?: number;
  contentType: string;
  content: Readable | Buffer | string;
  /** The name to save it under, in ASCII. */
  fileName?: string;
  headers?: Record<string, string>;
}

type Answer<R extends Route> = Outcome<
  R['answer'] extends typeof Download ? ServedFile : AnswerOf<R>
>;

/** A request whose token and input have been checked. */
export interface Call<Request = object> {
  context: Context;
  request: Request;
  /** The caller's network address. */
  address: string;
  /** Undefined on a public route. */
  caller: WriteRequest | undefined;
}

export interface Handler {
  route: Route;
  /** Counted for each driver, in place of the limit on ordinary requests. */
  rateLimit?: keyof RateLimits;
  handle(call: Call): Outcome<unknown>;
}

type Options = Pick<Handler, 'rateLimit'>;

async function ifAllowed<Value>(
  route: Route,
  read: DriverRead,
  run: () => Outcome<Value>,
): Outcome<Value> {
  const isLocked = route.access === 'premium' && !isPremium(read.driver, read.now);
  return isLocked ? err({ code: 'premium_required' }) : run();
}

export function onPublic<R extends Route & { access: 'public' }>(
  route: R,
  answer: (context: Context, request: CheckedRequestOf<R>, address: string) => Answer<R>,
): Handler {
  return {
    route,
    handle: ({ context, request, address }: Call<CheckedRequestOf<R>>) =>
      answer(context, request, address),
  };
}

/** Runs the whole operation on the write path. */
export function onWrite<R extends Route>(
  route: R,
  operation: (write: DriverWrite, request: CheckedRequestOf<R>, context: Context) => Answer<R>,
  options: Options = {},
): Handler {
  return {
    route,
    ...options,
    handle({ context, request, caller }: Call<CheckedRequestOf<R>>) {
      invariant(caller, 'a write is made by a signed-in driver');
      return writeAs(context, caller, (write) =>
        ifAllowed(route, write, () => operation(write, request, context)),
      );
    },
  };
}

/**
 * Runs with no lock. An operation that must first call a service, or find a second driver, does so
 * here and then enters the write path itself, with `caller`.
 */
export function onRead<R extends Route>(
  route: R,
  operation: (
    read: DriverRead & { caller: WriteRequest },
    request: CheckedRequestOf<R>,
    context: Context,
  ) => Answer<R>,
  options: Options = {},
): Handler {
  return {
    route,
    ...options,
    async handle({ context, request, caller }: Call<CheckedRequestOf<R>>) {
      invariant(caller, 'a read is made by a signed-in driver');
      const read = await readAs(context, caller.driverId);
      if (!read) return err({ code: 'sign_in_required' });
      return ifAllowed(route, read, () => operation({ ...read, caller }, request, context));
    },
  };
}
