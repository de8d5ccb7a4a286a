import cors from '@fastify/cors';
import { mapValues } from 'es-toolkit';
import { pino } from 'pino';
import type { Ports } from '../src/context';
import { declareRestore, noticeRestore } from '../src/features/recovery/notice-restore';
import { RATE_LIMITS } from '../src/security/rate-limits';
import { createServer, type Server, type ServerOptions } from '../src/server';
import { TEST_SIGNING_KEY } from '../test/stand-ins/signing-key';
import { mountDemoControl } from './demo/demo-driver';
import { controlForm, devPage } from './dev-page';
import type { DevEnvironment } from './dev-service';
import { openDevState } from './dev-state';
import { mountLifetimePremiumControl } from './lifetime-premium';
import { runDueWork } from './run-due-work';
import { clockService } from './services/clock';
import { documentService } from './services/documents';
import { lookupService } from './services/lookups';
import { mailService } from './services/mail';
import { platformService } from './services/platform';
import { pushService } from './services/push';
import { storeService } from './services/stores';

export interface DevServerOptions extends Partial<Pick<DevEnvironment, 'live' | 'announce'>> {
  databaseUrl: string;
  storageDir: string;
  host?: string;
  /** By default, any free one. */
  port?: number;
  /** Handed in instead of the usual stand-ins and settings. */
  ports?: Partial<Ports>;
  settings?: Partial<ServerOptions>;
}

export interface DevServer extends Server {
  url: string;
}

/** The real server, listening, with stand-ins for the outside world and the `/dev` controls. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    databaseUrl,
    storageDir,
    host = '127.0.0.1',
    port = 0,
    live = false,
    announce = () => {},
  } = options;
  const environment = { state: await openDevState(databaseUrl), storageDir, live, announce };
  const services = await Promise.all(
    [
      mailService,
      clockService,
      lookupService,
      documentService,
      storeService,
      pushService,
      platformService,
    ].map((start) => start(environment)),
  );

  const settings: ServerOptions = {
    database: { url: databaseUrl, poolSize: 10 },
    signingKeys: [TEST_SIGNING_KEY],
    rateLimits: mapValues(RATE_LIMITS, ({ minutes }) => ({ minutes, most: 1e9 })),
    log: pino({ level: 'error' }),
    ...options.settings,
  };
  const ports = Object.assign({}, ...services.map((service) => service.ports), options.ports);
  const server = createServer(ports, settings);
  const { http } = server;
  await noticeRestore(server.context);

  // The dev app is served from another port of this machine.
  await http.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 3_600,
  });
  for (const service of services) service.mountControls?.(server);
  http.post('/dev/jobs', () => runDueWork(server).then(() => ({ done: true })));
  http.post('/dev/restored', () => declareRestore(server.context).then(() => ({ done: true })));
  mountLifetimePremiumControl(server);
  mountDemoControl(server, settings, environment.state);
  http.get('/dev', (_, reply) => {
    const sections = services.map((service) => service.pageSection?.() ?? '');
    const jobs = `<h2>Jobs</h2>${controlForm('/dev/jobs', 'Run what is due')}`;
    return reply.type('text/html; charset=utf-8').send(devPage([...sections, jobs]));
  });

  return {
    ...server,
    url: await http.listen({ host, port }),
    async close() {
      await server.close();
      await Promise.all(services.map((service) => service.close?.()));
      await environment.state.close();
    },
  };
}
