import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@vtc/core/calendar/clock';
import { routes } from '@vtc/core/contract/routes';
import { execaNode } from 'execa';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { startSmtpServer } from '../stand-ins/smtp-server';
import { A_COMPANY_PROFILE } from './examples';
import { startLocalService } from './local-service';
import { runCommand, startProcess } from './production-process';
import { scratchStorage } from './scratch-storage';
import { succeed, testDriver } from './test-driver';

/** Once for each of Vitest's workers. */
async function build() {
  const cwd = fileURLToPath(new URL('../..', import.meta.url));
  const output = join(cwd, 'node_modules/.cache', `build-${process.env.VITEST_POOL_ID}`);
  await execaNode('build.ts', [output], { cwd, nodeOptions: ['--import', 'tsx'] });
  return join(output, 'main.js');
}

/** `DEPLOYED_SERVER` names a `main.js` installed elsewhere, to test in place of a fresh build. */
const entry = process.env.DEPLOYED_SERVER ?? (await build());

/** Waits for another process. The limit only ends a test that hangs. */
export const eventually = (look: () => unknown) => expect.poll(look, { timeout: 150_000 });

/** What an operator provides, for one test: a database, a volume, a mail relay and settings. */
export async function productionSite() {
  const { databaseUrl, storageDir, discard } = await scratchStorage();
  const smtp = await startSmtpServer({ login: { user: 'relay', password: 'relay-password' } });
  const lookups = await startLocalService(() => {});
  const database = new pg.Client(databaseUrl);
  await database.connect();
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((each) => each.stop('SIGKILL')));
    await Promise.all([smtp.close(), lookups.close(), database.end()]);
    await discard();
  });

  const settings = {
    DATABASE_URL: databaseUrl,
    STORAGE_DIR: storageDir,
    PUBLIC_URL: 'https://api.example',
    SIGNING_KEYS: randomUUID(),
    PORT: '0',
    METRICS_PORT: '0',
    SMTP_HOST: smtp.host,
    SMTP_PORT: String(smtp.port),
    SMTP_USER: 'relay',
    SMTP_PASSWORD: 'relay-password',
    MAIL_FROM: 'factures@api.example',
    COMPANY_SEARCH_URL: lookups.url,
    VIES_URL: lookups.url,
    GEOPLATEFORME_URL: lookups.url,
  };
  const sql = async (text: string, values = []) => (await database.query(text, values)).rows;
  const run = (words: string[], changes = {}) =>
    runCommand(entry, words, { ...settings, ...changes });

  async function signIn({ call }, email: string) {
    await succeed(call(routes.sendSignInCode, { body: { email } }));
    const [code] = smtp.received
      .findLast((mail) => mail.recipients[0] === email)
      .text.match(/\d{6}/);
    return succeed(call(routes.signIn, { body: { email, code } }));
  }

  return {
    settings,
    smtp,
    lookups,
    sql,
    run,
    async start(role = 'all', changes = {}) {
      const started = await startProcess(entry, role, { ...settings, ...changes });
      processes.push(started);
      return started;
    },
    /** On the free tier, signed in by mail, with a profile. */
    async aDriver(server) {
      const driver = await testDriver({
        email: `${randomUUID()}@driver.example`,
        call: server.call,
        now: systemClock.now,
        signIn: (email) => signIn(server, email),
      });
      await driver.must.saveProfile({ body: A_COMPANY_PROFILE });
      return driver;
    },
    emptyDatabase: () =>
      sql('drop schema public, drizzle, graphile_worker cascade; create schema public'),
    giveEveryonePremium: () => sql(`update drivers set premium_until = now() + interval '1 year'`),
    pendingFiles: async () => (await sql('select from documents where pdf_hash is null')).length,
    async audit(...flags: string[]) {
      const { exitCode, stdout } = await run(['audit', ...flags]);
      return { exitCode, ...JSON.parse(stdout) };
    },
  };
}
