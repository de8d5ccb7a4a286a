import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import type { Refusal } from '@vtc/core/contract/problems';
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { isOutage, rootFault } from '../database/database-faults';
import { sendProblem } from './send-problem';

function refusalFor(fault: FastifyError, request: FastifyRequest): Refusal {
  if (fault.statusCode === 413)
    return { code: 'too_large', maxBytes: request.routeOptions.bodyLimit };
  if (fault.statusCode && fault.statusCode < 500) return { code: 'malformed_request' };
  request.log.error({ err: rootFault(fault) }, 'request failed');
  return { code: isOutage(fault) ? 'unavailable' : 'server_fault' };
}

/** An HTTP server with no route yet, on which every failure is answered as a problem. */
export function createHttp(log: FastifyBaseLogger, trustedProxies: string[] = []): FastifyInstance {
  const http = fastify({
    loggerInstance: log,
    // Fastify would log each URL, and ours carry signed tokens and what drivers search for.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: 2_000 },
    frameworkErrors: (_fault, _request, reply) => sendProblem(reply, { code: 'malformed_request' }),
  });

  http.register(helmet, {
    // The few pages served have inline styles and nothing else.
    // None has a control or a cookie, so framing one, as a PDF preview does, is harmless.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'", objectSrc: "'self'" },
    },
    frameguard: false,
  });
  http.addHook('onRequest', async ({ id }, reply) => void reply.header('request-id', id));
  http.addHook('onResponse', async ({ log: requestLog, method, routeOptions }, reply) => {
    requestLog.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
  });
  // A connection that was busy when shutdown began would be kept alive, and the process with it.
  http.addHook('onResponse', async () => {
    if (!http.server.listening) http.server.closeIdleConnections();
  });
  http.setErrorHandler<FastifyError>((fault, request, reply) =>
    sendProblem(reply, refusalFor(fault, request)),
  );
  http.setNotFoundHandler((_, reply) => sendProblem(reply, { code: 'not_found' }));
  return http;
}
