import { randomUUID } from 'node:crypto';
import { routes } from '@vtc/core/contract/routes';
import { expect, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { RATE_LIMITS } from '../../src/security/rate-limits';
import { eventually, productionSite } from '../support/production-site';
import { stallWrites } from '../support/stall-writes';
import { refusalOf, succeed } from '../support/test-driver';

/** Sends SIGTERM while a write is held up, then lets the write go. Gives the exit code. */
async function stopDuring(stall, server) {
  await stall.reached();
  const exitCode = server.stop();
  await eventually(() => server.logs.map(({ msg }) => msg)).toContain('stopping');
  await stall.release();
  return exitCode;
}

test('servers that start together on an empty database migrate it once', async () => {
  const site = await productionSite();
  await site.emptyDatabase();

  const servers = await Promise.all([site.start(), site.start(), site.start()]);

  for (const server of servers) expect((await server.fetch('/health')).status).toBe(200);
  expect(await site.sql('select from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});

test('SIGTERM lets a request finish, and a job too, in a process of its own', async () => {
  const site = await productionSite();
  const api = await site.start('api');
  const driver = await site.aDriver(api);
  const order = await driver.addOrder();

  const request = await stallWrites(site.settings.DATABASE_URL);
  const issuing = driver.invoice([order]);
  expect(await stopDuring(request, api)).toBe(0);
  expect(await succeed(issuing)).toMatchObject({ sequence: 1 });
  expect(await site.pendingFiles()).toBe(1);

  const job = await stallWrites(site.settings.DATABASE_URL, 'documents');
  const worker = await site.start('jobs');
  expect(await stopDuring(job, worker)).toBe(0);
  expect(await site.pendingFiles()).toBe(0);
  expect(await site.sql('select from graphile_worker.jobs where locked_at is not null')).toEqual(
    [],
  );
});

test('a key is rotated with nobody signed out, and is worthless once dropped', async () => {
  const site = await productionSite();
  const newKey = randomUUID();
  const [before, during, after] = await Promise.all([
    site.start('api'),
    site.start('api', { SIGNING_KEYS: `${newKey},${site.settings.SIGNING_KEYS}` }),
    site.start('api', { SIGNING_KEYS: newKey }),
  ]);
  const old = await (await site.aDriver(before)).tokens();

  await succeed(during.call(routes.getProfile, {}, old));
  const renewed = await succeed(during.call(routes.refreshTokens, { body: old }));

  expect(await refusalOf(after.call(routes.getProfile, {}, renewed))).toBeUndefined();
  expect(await refusalOf(after.call(routes.getProfile, {}, old))).toMatchObject({ status: 401 });
});

test.each([
  ['behind a trusted proxy, each forwarded address has its own limit', '127.0.0.1', 200],
  ['from anyone else, a forwarded address is ignored', '', 429],
])('%s', async (_, TRUSTED_PROXIES, statusForAnother) => {
  const site = await productionSite();
  const server = await site.start('api', { TRUSTED_PROXIES });
  const statusFor = async (addresses) =>
    (await server.fetch('/legal/terms', { headers: { 'x-forwarded-for': addresses } })).status;

  expect(await statusFor('192.0.2.1')).toBe(200);
  await site.sql('update rate_windows set used = $1', [RATE_LIMITS.publicRequestsPerAddress.most]);

  expect(await statusFor('192.0.2.1')).toBe(429);
  expect(await statusFor('192.0.2.2, 192.0.2.1')).toBe(429);
  expect(await statusFor('192.0.2.2')).toBe(statusForAnother);
});
