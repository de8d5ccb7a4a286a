import { type DevServerOptions, startDevServer } from '../../dev/dev-server';
import { remoteControl } from './remote-control';
import { scratchStorage } from './scratch-storage';

/** A dev server on scratch storage. Its jobs wait for `runJobs`, unless `jobs.start` is called. */
export async function startScratchServer(options: Partial<DevServerOptions> = {}) {
  const { discard, ...storage } = await scratchStorage();
  const server = await startDevServer({ ...storage, ...options });
  return {
    ...server,
    ...storage,
    ...remoteControl(server.url),
    async close() {
      await server.close();
      await discard();
    },
  };
}

export type ScratchServer = Awaited<ReturnType<typeof startScratchServer>>;
