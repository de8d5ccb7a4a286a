import { startDevServer } from '../../dev/dev-server';
import { A_MONDAY_MORNING } from './examples';
import { remoteControl } from './remote-control';
import { scratchStorage } from './scratch-storage';

/** A server that keeps its address while its database and volume are swapped for a backup's. */
export async function restorableServer() {
  let storage = await scratchStorage();
  let server = await startDevServer(storage);
  const storages = [storage];
  const { url } = server;

  async function whileStopped(work) {
    await server.close();
    await work();
    server = await startDevServer({ ...storage, port: Number(new URL(url).port) });
  }

  const control = remoteControl(url);
  await control.setClock(A_MONDAY_MORNING);
  return {
    ...control,
    url,
    context: () => server.context,
    backUp: () => whileStopped(async () => storages.push(await scratchStorage(storage))),
    restore: () =>
      whileStopped(() => {
        storage = storages.at(-1);
      }),
    async close() {
      await server.close();
      for (const each of storages) await each.discard();
    },
  };
}
