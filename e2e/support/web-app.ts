import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import sirv from 'sirv';
import { folderOf, QUIET_EXPO } from '../../scripts/expo';

const A_DAY_IN_SECONDS = 24 * 60 * 60;

export interface WebApp {
  port: number;
  stop(): Promise<void>;
}

/**
 * Builds the browser entry in production mode and serves it on a free port. With APP_PORT it builds
 * nothing, and gives the app that is already served there, as by `npm run dev`.
 */
export async function serveWebApp(): Promise<WebApp> {
  if (process.env.APP_PORT) return { port: Number(process.env.APP_PORT), stop: async () => {} };

  const folder = await mkdtemp(join(tmpdir(), 'vtc-web-'));
  const everyCore = ['--max-workers', String(availableParallelism())];
  await execa('expo', ['export', '--platform', 'web', '--output-dir', folder, ...everyCore], {
    cwd: folderOf('dev-web'),
    env: { ...QUIET_EXPO, CI: '1' },
    preferLocal: true,
  });
  const server = createServer(sirv(folder, { maxAge: A_DAY_IN_SECONDS })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
