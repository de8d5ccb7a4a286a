import { randomUUID } from 'node:crypto';
import type { Refusal } from '@vtc/core/contract/problems';
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { rootFault } from '../database/database-faults';
import { sendProblem } from './send-problem';

function refusalFor(fault: FastifyError, request: FastifyRequest): Refusal {
  if (fault.statusCode === 413)
    return { code: 'too_large', maxBytes: request.routeOptions.bodyLimit };
  if (fault.statusCode && fault.statusCode < 500) return { code: 'malformed_request' };
  request.log.error({ err: rootFault(fault) }, 'request failed');
  return { code: 'server_fault' };
}

/** An HTTP server with no route yet, on which every failure is answered as a problem. */
export function createHttp(log: FastifyBaseLogger): FastifyInstance {
  return fastify({
    loggerInstance: log,
    // Fastify would log each URL, and ours carry signed tokens and what drivers search for.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    routerOptions: { maxParamLength: 2_000 },
    frameworkErrors: (_fault, _request, reply) => sendProblem(reply, { code: 'malformed_request' }),
  })
    .setErrorHandler<FastifyError>((fault, request, reply) =>
      sendProblem(reply, refusalFor(fault, request)),
    )
    .setNotFoundHandler((_, reply) => sendProblem(reply, { code: 'not_found' }));
}
