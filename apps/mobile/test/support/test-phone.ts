import { randomUUID } from 'node:crypto';
import { adjustableClock } from '@vtc/core/test/adjustable-clock';
import initSqlJs from 'sql.js';
import { localData } from '../../src/features/local-data';
import { resumeSession, startSession } from '../../src/session/session';
import { openDevice } from '../../src/sync/device';
import { outbox } from '../../src/sync/tables';

const { Database } = await initSqlJs();

const forever = () => new Promise(() => {});

function runStatement(database, sql, params) {
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.get());
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * The app's real session and sync code, in Node, on an SQLite database that outlives restarts.
 * A test may replace `fetch`, and `onStatement`, which stands between the app and its database.
 */
export async function testPhone(server, driver) {
  const database = new Database();
  const keychain = new Map();
  const clock = adjustableClock(Date.parse(await server.now()) - Date.now());
  let life = { isOver: false };

  /** Once the app is killed, nothing that it had started ever finishes. */
  function portsFor(thisLife) {
    const whileAlive =
      (work) =>
      async (...args) => {
        if (thisLife.isOver) return forever();
        return Promise.resolve(work(...args)).finally(() => thisLife.isOver && forever());
      };
    const query = whileAlive((sql, params) =>
      phone.onStatement(sql, () => runStatement(database, sql, params)),
    );
    return {
      serverUrl: server.url,
      clock,
      newId: randomUUID,
      fetch: whileAlive((url, init) => phone.fetch(url, init)),
      openSqlite: async () => ({ query, erase: async () => database.close() }),
      secrets: {
        get: whileAlive((key) => keychain.get(key) ?? null),
        set: whileAlive((key, value) => keychain.set(key, value)),
        remove: whileAlive((key) => keychain.delete(key)),
      },
    };
  }

  const phone = {
    clock,
    fetch,
    onStatement: (_sql, run) => run(),
    session: undefined,
    device: undefined,
    status: undefined,

    kill() {
      life.isOver = true;
      // As SQLite does when it finds a journal: a savepoint makes the rollback valid in any case.
      database.run('savepoint killed; rollback');
    },
    async restart() {
      phone.kill();
      life = { isOver: false };
      const ports = portsFor(life);
      phone.session = await resumeSession(ports);
      phone.device = await openDevice(ports, phone.session, localData, {
        onChange: async () => {},
        onStatus(status) {
          phone.status = status;
        },
      });
    },

    tokens: () => JSON.parse(keychain.get('session')),
    sync: () => phone.device.sync(),
    /** Saves the offline command of this route. */
    async save(route, request) {
      const saved = await phone.device.save(
        localData.commands.find((command) => command.route === route),
        request,
      );
      if (saved.isErr())
        throw new Error(`Refused on the phone: ${JSON.stringify(saved.error)}`, {
          cause: saved.error,
        });
    },
    outbox: () => phone.device.db.select().from(outbox),
    async records(kind) {
      const { table } = localData.collections.find((collection) => collection.kind === kind);
      return (await phone.device.db.select({ record: table.record }).from(table)).map(
        ({ record }) => record,
      );
    },
    close: () => database.close(),
  };

  await startSession(portsFor(life), { ...(await driver.newSession()), email: driver.email });
  await phone.restart();
  return phone;
}

export const noNetwork = () => Promise.reject(new TypeError('Network request failed'));

/** The request arrives and is carried out, but its reply does not come back. */
export const losingReplies = (url, init) =>
  fetch(url, init)
    .then((response) => response.text())
    .then(noNetwork);
