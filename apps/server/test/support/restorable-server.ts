import { startDevServer } from '../../dev/dev-server';
import { A_MONDAY_MORNING } from './examples';
import { quickRenderer } from './quick-renderer';
import { remoteControl } from './remote-control';
import { scratchStorage } from './scratch-storage';

/** A server that keeps its address while its database and volume are swapped for a backup's. */
export async function restorableServer() {
  const ports = { renderer: quickRenderer };
  let storage = await scratchStorage();
  let server = await startDevServer({ ...storage, ports });
  const storages = [storage];
  const { url } = server;

  async function whileStopped(work) {
    await server.close();
    await work();
    server = await startDevServer({ ...storage, ports, port: Number(new URL(url).port) });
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
    /** Leaves a restored database as a disk snapshot would be: with no sign of the restore. */
    async restoreUnnoticed() {
      const { rows } = await server.context.pool.query('select id, epoch from drivers');
      await this.restore();
      for (const { id, epoch } of rows) {
        await server.context.pool.query(
          'update drivers set epoch = $2, backup_revision = 0, is_numbering_confirmed = true where id = $1',
          [id, epoch],
        );
      }
    },
    async close() {
      await server.close();
      for (const each of storages) await each.discard();
    },
  };
}
