import closeWithGrace from 'close-with-grace';
import type { Server } from '../server';
import { createMetricsListener } from './metrics';
import type { Settings } from './settings';

const DRAIN_MS = 45_000;

/** Runs until the process is told to stop, then drains what is under way. */
export async function serve(
  server: Server,
  settings: Settings,
  roles: ('api' | 'jobs')[],
): Promise<void> {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = settings.server;
  const { log } = server.context;
  const metrics = createMetricsListener(server);

  closeWithGrace({ delay: DRAIN_MS, logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'uncaught error');
    log.info('stopping');
    await Promise.all([metrics.close(), server.close()]);
    log.info('stopped');
  });

  const urls: { api?: string; metrics?: string } = {};
  if (METRICS_PORT !== undefined)
    urls.metrics = await metrics.listen({ host: METRICS_HOST, port: METRICS_PORT });
  if (roles.includes('jobs')) await server.jobs.start();
  if (roles.includes('api')) urls.api = await server.http.listen({ host: HOST, port: PORT });
  const servicesOff = Object.entries(settings).flatMap(([service, its]) => (its ? [] : service));
  log.info({ roles, urls, servicesOff }, 'started');
}
