import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mapValues, range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { A_HOTEL } from '../support/examples';
import { twoPartners } from '../support/partners';
import { eventually, productionSite } from '../support/production-site';
import { startScratchServer } from '../support/scratch-server';

const mailingOf = ({ id }) => ({
  body: { id: randomUUID(), documentId: id, recipient: A_HOTEL.email },
});

/** Makes the server's calls to mail, push, the store and the company register wait for `answer`. */
function hangServices({ context }) {
  const waiting = { mail: 0, push: 0, store: 0, register: 0 };
  let answer: () => void;
  const answered = new Promise<void>((resolve) => {
    answer = resolve;
  });
  const { mailer, pushChannels, stores, companyLookup } = context;
  const ports = {
    mail: mailer,
    push: pushChannels.ios,
    store: stores.apple,
    register: companyLookup,
  };
  const hanging = mapValues(ports, (port, name) =>
    mapValues(port, (method) => async (...call) => {
      waiting[name] += 1;
      await answered;
      return method(...call);
    }),
  );
  Object.assign(context, {
    mailer: hanging.mail,
    pushChannels: { ios: hanging.push },
    stores: { apple: hanging.store },
    companyLookup: hanging.register,
  });
  return { waiting, answer };
}

test('an invoice waits for no outside service, even with more calls hanging than the pool has connections', async () => {
  const server = await startScratchServer();
  onTestFinished(server.close);
  const { sender: driver, partner, offerRide } = await twoPartners(server);
  const receipt = await server.control('purchases', { driverId: driver.id });
  const { waiting, answer } = hangServices(server);
  onTestFinished(answer);
  await server.jobs.start();

  await driver.must.createMailing(mailingOf(await driver.invoiceRide()));
  await offerRide();
  await eventually(() => waiting).toMatchObject({ mail: 1, push: 1 });
  const calls = range(12).flatMap(() => [
    driver.api.submitReceipt({ body: receipt }),
    driver.api.createClient({ body: { id: randomUUID(), ...A_HOTEL } }),
  ]);
  await eventually(() => waiting).toMatchObject({ store: 12, register: 12 });

  expect(await driver.invoiceRide()).toMatchObject({ sequence: 2 });

  answer();
  await Promise.all(calls);
  expect(await partner.pushes()).toHaveLength(1);
  expect(await server.mailTo(A_HOTEL.email)).toHaveLength(1);
});

test('with the relay, the registers and the volume failing, an invoice is issued and served, and jobs catch up', async () => {
  const site = await productionSite();
  const server = await site.start();
  const driver = await site.aDriver(server);
  // A file where the folders should go makes the volume unwritable, even for root.
  const obstacle = join(site.settings.STORAGE_DIR, 'owner');
  await writeFile(obstacle, '');
  site.smtp.failures.greeting = 421;
  site.lookups.outage = 'gateway';

  const hotel = await driver.addClient(A_HOTEL);
  const invoice = await driver.invoiceRide({ clientId: hotel.id });
  const links = await driver.must.getDocumentLinks({ params: { id: invoice.id } });
  expect(await (await server.fetch(links.pdf)).text()).toMatch(/^%PDF-.*%%EOF\s*$/s);
  await driver.must.createMailing(mailingOf(invoice));
  await eventually(() =>
    site.sql(
      'select distinct task_identifier from graphile_worker.jobs where last_error is not null',
    ),
  ).toHaveLength(2);
  expect(await server.metrics()).toContain('documents_pending 1');

  await rm(obstacle);
  site.smtp.failures.greeting = undefined;
  await eventually(site.pendingFiles).toBe(0);
  await eventually(() => site.smtp.received.at(-1).recipients).toEqual([A_HOTEL.email]);
});
