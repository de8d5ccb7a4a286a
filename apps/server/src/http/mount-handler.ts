import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { checkInput } from '@vtc/core/contract/check-input';
import { LIMITS } from '@vtc/core/contract/limits';
import { Download, requestSchemaOf, Upload } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { err } from 'neverthrow';
import { configure } from 'safe-stable-stringify';
import type { Context } from '../context';
import { rootFault } from '../database/database-faults';
import type { Idempotency } from '../database/idempotency';
import type { Outcome } from '../database/write-path';
import { ACCESS_TOKEN } from '../security/access-token';
import { spendAllowance } from '../security/rate-limits';
import type { Handler, ServedFile } from './handlers';
import { sendProblem } from './send-problem';

const sha256 = (content: string | Buffer): string =>
  createHash('sha256').update(content).digest('base64url');

/** A field that no schema reads may be nested deeply enough to overflow the stack. */
const shallowJson = configure({ maximumDepth: 20 });

function idempotencyOf({ headers, method, url, body }: FastifyRequest): Idempotency | undefined {
  const key = headers['idempotency-key'];
  if (!key) return undefined;
  const content = Buffer.isBuffer(body) ? sha256(body) : body;
  return { key: sha256(String(key)), fingerprint: sha256(shallowJson([method, url, content])) };
}

/** Says which driver is calling, if any, provided that they may and are within their limits. */
async function admit(
  context: Context,
  handler: Handler,
  request: FastifyRequest,
): Outcome<Id | undefined> {
  if (handler.route.access === 'public') {
    return (await spendAllowance(context, 'publicRequestsPerAddress', request.ip)).map(
      () => undefined,
    );
  }
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const claims = await context.signer.verify(ACCESS_TOKEN, token);
  if (!claims) return err({ code: 'sign_in_required' });
  const limit = handler.rateLimit ?? 'requestsPerDriver';
  return (await spendAllowance(context, limit, claims.sub)).map(() => claims.sub);
}

function sendFile(reply: FastifyReply, file: ServedFile): FastifyReply {
  if (file.content instanceof Readable) {
    file.content.once('error', (fault) =>
      reply.log.error({ err: rootFault(fault) }, 'download failed'),
    );
  }
  if (file.fileName) reply.header('content-disposition', `inline; filename="${file.fileName}"`);
  return reply
    .status(file.status ?? 200)
    .type(file.contentType)
    .headers(file.headers ?? {})
    .send(file.content);
}

export function mountHandler(http: FastifyInstance, context: Context, handler: Handler): void {
  const { route } = handler;
  const requestSchema = requestSchemaOf(route);
  const callers = new WeakMap<FastifyRequest, Id | undefined>();

  // A scope of its own, so that an upload route can take any content type as plain bytes.
  http.register(async (scope) => {
    if (route.body === Upload || !route.body) {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
    }
    scope.route({
      method: route.method,
      url: route.path,
      // A HEAD request would build a whole export only to throw it away.
      exposeHeadRoute: false,
      bodyLimit: route.body === Upload ? LIMITS.uploadedFile : LIMITS.jsonBody,
      // Before the body is read, so that a stranger's upload costs nothing.
      async onRequest(request, reply) {
        const admitted = await context.bulkThrottle.trackRequest(admit(context, handler, request));
        if (admitted.isErr()) return sendProblem(reply, admitted.error);
        callers.set(request, admitted.value);
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const checked = checkInput(requestSchema, { params, query, body }, { depth: 1 });
        if (checked.isErr()) return sendProblem(reply, checked.error);

        const driverId = callers.get(request);
        const caller = driverId ? { driverId, idempotency: idempotencyOf(request) } : undefined;
        const call = { context, request: checked.value, address: request.ip, caller };
        const outcome = handler.handle(call);
        const result = await (route.isBulk ? outcome : context.bulkThrottle.trackRequest(outcome));
        if (result.isErr()) return sendProblem(reply, result.error);
        reply.header('cache-control', 'no-store');
        return route.answer === Download
          ? sendFile(reply, result.value as ServedFile)
          : result.value;
      },
    });
  });
}
