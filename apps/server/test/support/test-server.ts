import { afterAll, beforeEach } from 'vitest';
import type { DevServerOptions } from '../../dev/dev-server';
import { A_MONDAY_MORNING } from './examples';
import { startScratchServer } from './scratch-server';

/** One server for the calling test file. Each test starts on `A_MONDAY_MORNING`. */
export async function testServer(options: Partial<DevServerOptions> = {}) {
  const server = await startScratchServer(options);
  beforeEach(async () => {
    await server.setClock(A_MONDAY_MORNING);
  });
  afterAll(() => server.close());
  return server;
}
