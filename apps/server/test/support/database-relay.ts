import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** The network between one server and its scratch database, which a test can cut or freeze. */
export async function startRelay(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let isCut = false;

  function forward(from: Socket, to: Socket) {
    sockets.push(from);
    from.on('data', (bytes) => to.write(bytes));
    for (const end of ['error', 'close']) from.on(end, () => to.destroy());
  }
  const relay = createServer({ noDelay: true }, (server) => {
    if (isCut) return server.destroy();
    const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    forward(server, database);
    forward(database, server);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    freeze() {
      for (const socket of sockets) socket.pause();
    },
    mend() {
      isCut = false;
      for (const socket of sockets) socket.resume();
    },
  };
}
