import { type DevServerOptions, startDevServer } from '../../dev/dev-server';
import { render } from '../../src/rendering/render';
import { remoteControl } from './remote-control';
import { scratchStorage } from './scratch-storage';

/** A dev server on scratch storage. Its jobs wait for `runJobs`, unless `jobs.start` is called. */
export async function startScratchServer(options: Partial<DevServerOptions> = {}) {
  const { discard, ...storage } = await scratchStorage();
  // A rendering thread would compile its code and prepare its fonts anew for each server.
  const ports = { renderer: render, ...options.ports };
  const server = await startDevServer({ ...storage, ...options, ports });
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
