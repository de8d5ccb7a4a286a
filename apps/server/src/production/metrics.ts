import { isNull, sql } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { documents } from '../features/documents/tables';
import type { Server } from '../server';

/** Prometheus metrics, on a listener of their own so that the public one never shows them. */
export function createMetricsListener({ http, context: { db } }: Server): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const latency = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  http.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    latency.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1_000,
    );
  });

  function gauge(name: string, help: string, measure: () => Promise<number>): void {
    const metric: Gauge = new Gauge({
      name,
      help,
      registers,
      collect: async () => metric.set(await measure().catch(() => Number.NaN)),
    });
  }
  const jobs = sql`graphile_worker.jobs`;
  gauge('jobs_waiting', 'Jobs that are due and not started', () =>
    db.$count(jobs, sql`run_at <= now() and locked_at is null and attempts < max_attempts`),
  );
  gauge('jobs_failing', 'Jobs whose last try failed', () =>
    db.$count(jobs, sql`last_error is not null`),
  );
  gauge('documents_pending', 'Issued documents whose files are not stored yet', () =>
    db.$count(documents, isNull(documents.pdfHash)),
  );

  return fastify().get('/metrics', async (_, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
