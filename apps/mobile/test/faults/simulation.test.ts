import { testServer } from '@vtc/server/test/support/test-server';
import { omit, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { simulate } from '../simulation/simulate';

const server = await testServer();

// `npm run test:simulation` runs a thousand. `SEEDS=412-412` runs one again.
const [first, last] = (process.env.SEEDS ?? '1-5').split('-').map(Number);

test.each(range(first, last + 1))(
  'three phones on a bad network lose and double nothing (seed %i)',
  (seed) => simulate(server, seed),
);

async function simulateWithBug(plantBug) {
  for (const seed of range(1, 100)) await simulate(server, seed, plantBug);
}

test('the simulation catches a phone that forgets its idempotency keys', async () => {
  const outcome = simulateWithBug((phone) => {
    const send = phone.fetch;
    phone.fetch = (url, init) =>
      send(url, { ...init, headers: omit(init.headers, ['idempotency-key']) });
  });

  await expect(outcome).rejects.toThrow(/applied twice|recorded once/);
});

test('the simulation catches a phone that replays its outbox on an outdated record', async () => {
  const outcome = simulateWithBug((phone) => {
    phone.onStatement = (sql, run) =>
      /^insert into "server_copies".*do update/.test(sql) ? [] : run();
  });

  await expect(outcome).rejects.toThrow(/each phone shows what the server holds/);
});
