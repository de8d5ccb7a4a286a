import { fileURLToPath } from 'node:url';
import { threadedRenderer } from './adapters/renderer/threaded-renderer';
import { rootFault } from './database/database-faults';
import { migrate } from './database/migrate';
import { audit } from './features/audit/audit';
import { declareRestore, noticeRestore } from './features/recovery/notice-restore';
import { createLog } from './production/create-log';
import { realPorts } from './production/real-ports';
import { serve } from './production/serve';
import { readSettings, type Settings } from './production/settings';
import { RATE_LIMITS } from './security/rate-limits';
import { createServer, type Server } from './server';

const COMMANDS: Record<string, (server: Server, settings: Settings) => Promise<void>> = {
  all: (server, settings) => serve(server, settings, ['api', 'jobs']),
  api: (server, settings) => serve(server, settings, ['api']),
  jobs: (server, settings) => serve(server, settings, ['jobs']),
  restored: (server) => declareRestore(server.context).finally(server.close),
  async audit(server) {
    const report = await audit(server.context, {
      repair: process.argv.includes('--repair'),
    }).finally(server.close);
    console.log(JSON.stringify(report, null, 2));
    process.exitCode = report.faults.length > 0 ? 1 : 0;
  },
};

function stop(reasons: string[]): never {
  console.error(reasons.join('\n'));
  return process.exit(2);
}

const command =
  COMMANDS[process.argv[2] ?? 'all'] ?? stop([`Commands: ${Object.keys(COMMANDS).join(', ')}`]);
const settings = readSettings(process.env).match((valid) => valid, stop);
const { server: variables } = settings;
// The audit keeps standard output for its report.
const log = createLog(
  variables.LOG_LEVEL,
  command === COMMANDS.audit ? process.stderr : process.stdout,
);

// The build lays the migrations and the rendering thread's code beside this file.
const migrations = fileURLToPath(new URL('migrations', import.meta.url));
await migrate(variables.DATABASE_URL, migrations).catch((fault: unknown) => {
  const { message, code } = Object(rootFault(fault));
  stop([`DATABASE_URL: cannot prepare this database: ${message || code}`]);
});
const renderer = threadedRenderer({
  workerFile: new URL('render-worker.js', import.meta.url),
  mostThreads: variables.RENDER_THREADS,
});

const server = createServer(
  { ...realPorts(settings, log), renderer },
  {
    database: { url: variables.DATABASE_URL, poolSize: variables.DATABASE_POOL_SIZE },
    signingKeys: variables.SIGNING_KEYS,
    publicUrl: variables.PUBLIC_URL,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimits: RATE_LIMITS,
    log,
  },
);
await noticeRestore(server.context);
await command({ ...server, close: () => server.close().then(renderer.close) }, settings);
