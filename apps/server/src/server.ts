import { once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Context, Ports } from './context';
import { type DatabaseOptions, openDatabase } from './database/database';
import { features } from './features/features';
import { createBulkThrottle } from './http/bulk-throttle';
import { createHttp } from './http/create-http';
import { mountHandler } from './http/mount-handler';
import { openApiDocument } from './http/openapi';
import { createJobRunner, type JobRunner } from './jobs/job-runner';
import { createWorkSharing } from './jobs/shared-work';
import type { RateLimits } from './security/rate-limits';
import { createSigner, type SigningKeys } from './security/signer';

export interface ServerOptions {
  database: DatabaseOptions;
  signingKeys: SigningKeys;
  rateLimits: RateLimits;
  log: Logger;
  /** Where links point. Left out, it is the address that the server listens on. */
  publicUrl?: string;
  /** The proxies whose `X-Forwarded-For` is believed, so that rate limits see real addresses. */
  trustedProxies?: string[];
}

export interface Server {
  context: Context;
  http: FastifyInstance;
  jobs: JobRunner;
  /** Lets requests and jobs under way finish, then lets go of the database. */
  close(): Promise<void>;
}

/** Assembles the server. The entry point then starts `http`, `jobs` or both. */
export function createServer(ports: Ports, options: ServerOptions): Server {
  const { log, rateLimits } = options;
  const http = createHttp(log, options.trustedProxies);
  const context: Context = {
    ...ports,
    ...openDatabase(options.database, log),
    log,
    rateLimits,
    signer: createSigner(options.signingKeys, ports.clock),
    shareWork: createWorkSharing(),
    bulkThrottle: createBulkThrottle(),
    publicUrlOf: (path) => (options.publicUrl ?? http.listeningOrigin) + path,
  };

  for (const handler of features.flatMap((feature) => feature.handlers ?? [])) {
    mountHandler(http, context, handler);
  }
  http.get('/openapi.json', once(openApiDocument));
  http.get('/health/live', () => ({ status: 'alive' }));
  http.get('/health', async () => {
    await context.db.execute('select 1');
    return { status: 'ready' };
  });

  const jobs = createJobRunner(
    context,
    features.flatMap((feature) => feature.jobs ?? []),
    features.flatMap((feature) => feature.sweeps ?? []),
  );

  return {
    context,
    http,
    jobs,
    async close() {
      await Promise.all([http.close(), jobs.stop()]);
      await context.pool.end();
    },
  };
}
