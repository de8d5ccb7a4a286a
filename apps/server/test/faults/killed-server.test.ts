import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isPassing } from '@vtc/core/contract/problems';
import { range, sortBy, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { reclaimAbandonedJobs } from '../../src/jobs/abandoned-jobs';
import { productionSite } from '../support/production-site';

const INVOICES = Number(process.env.INVOICES ?? 100);
const DRIVERS = 5;
const CALLERS_PER_DRIVER = 4;
/** How many requests the doomed server answers in each of its lives, in turn. */
const LIVES = [15, 40, 5, 120, 70].map((requests) => requests * Math.ceil(INVOICES / 1_000));
const timeout = 180_000 + INVOICES * 200;

/** The figures behind the sizing in docs/operations.md. */
async function costOf({ sql, settings }, server) {
  const [{ bytes }] = await sql(
    `select sum(pg_total_relation_size(relid)) as bytes from pg_stat_user_tables where schemaname = 'public'`,
  );
  const files = await readdir(settings.STORAGE_DIR, { recursive: true });
  const fileBytes = sumBy(files, (file) => statSync(join(settings.STORAGE_DIR, file)).blocks * 512);
  return [
    `Bytes an invoice: ${Math.round(bytes / INVOICES)} in tables, ${Math.round(fileBytes / INVOICES)} in files`,
    ...(await server.metrics()).match(/^process_(cpu_seconds_total|resident_memory_bytes) .*/gm),
  ].join('\n');
}

test(`two servers issue ${INVOICES} invoices while one is killed again and again`, {
  timeout,
}, async ({ annotate }) => {
  const site = await productionSite();
  const steady = await site.start();
  let doomed = site.start();
  const tally = { calls: 0, answersThisLife: 0, kills: 0, cutRequests: 0 };

  async function callDoomed(...call) {
    const life = doomed;
    const server = await life;
    const result = await server.call(...call);
    if (life === doomed && ++tally.answersThisLife === LIVES[tally.kills % LIVES.length]) {
      Object.assign(tally, { answersThisLife: 0, kills: tally.kills + 1 });
      doomed = server.stop('SIGKILL').then(() => site.start());
    }
    return result;
  }

  /** As a phone behind a load balancer: the same request and key, until there is an answer. */
  async function callEither(...call) {
    const result = await (tally.calls++ % 2 ? callDoomed : steady.call)(...call);
    if (result.isOk() || !isPassing(result.error)) return result;
    expect(result.error.code).toBeOneOf([
      'unreachable',
      'busy',
      'unavailable',
      'too_many_requests',
    ]);
    if (result.error.code === 'unreachable') tally.cutRequests += 1;
    await sleep((result.error.retryAfterSeconds ?? 0) * 1_000);
    return callEither(...call);
  }

  let route = steady.call;
  const balancer = { call: (...call) => route(...call) };
  const drivers = await Promise.all(range(DRIVERS).map(() => site.aDriver(balancer)));
  await site.giveEveryonePremium();
  route = callEither;

  async function issueShare(driver) {
    const acknowledged = [];
    for (const _ of range(INVOICES / DRIVERS / CALLERS_PER_DRIVER)) {
      const { id, number, sequence } = await driver.invoiceRide();
      acknowledged.push({ id, number, sequence });
    }
    return acknowledged;
  }
  const shares = await Promise.all(
    drivers.map((driver) => Promise.all(range(CALLERS_PER_DRIVER).map(() => issueShare(driver)))),
  ).finally(() => doomed);

  for (const [index, driver] of drivers.entries()) {
    const stored = await site.sql(
      'select id, number, sequence from invoices where owner_id = $1 order by sequence',
      [driver.id],
    );
    expect(stored).toEqual(sortBy(shares[index].flat(), ['sequence']));
    expect(stored.map(({ sequence }) => sequence)).toEqual(range(1, INVOICES / DRIVERS + 1));
  }
  // The servers do this each minute, which the test does not wait for.
  await reclaimAbandonedJobs.run({ db: { execute: site.sql } });
  await expect.poll(site.pendingFiles, { timeout }).toBe(0);
  expect(await site.audit()).toMatchObject({ documents: INVOICES, pending: 0, faults: [] });
  expect(tally.cutRequests).toBeGreaterThan(0);
  await annotate(`${tally.kills} kills cut ${tally.cutRequests} of ${tally.calls} requests`);
  await annotate(await costOf(site, steady));
});
