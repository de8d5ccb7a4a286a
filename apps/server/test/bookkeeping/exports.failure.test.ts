import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { csvRows, downloadZip, MARCH, unzipped } from '../support/archives';
import { quickRenderer } from '../support/quick-renderer';
import { testServer } from '../support/test-server';

const beforeRendering = new Map();

async function facturX(snapshot) {
  await beforeRendering.get(snapshot.id)?.();
  return quickRenderer.facturX(snapshot);
}

const server = await testServer({ ports: { renderer: { facturX } } });

/** An export of ten invoices, during which `happen` runs when the sixth is reached. */
async function anExportDuringWhich(happen) {
  const driver = await server.aDriver();
  for (const position of range(10)) {
    const { id } = await driver.invoiceRide();
    if (position === 5) beforeRendering.set(id, () => happen(driver));
  }
  return driver.must.createExport({ body: MARCH });
}

test('a file that cannot be made cuts the download, and what was received is no ZIP', async () => {
  const { url } = await anExportDuringWhich(() => Promise.reject(new Error('out of memory')));
  const received = [];

  const download = (await fetch(url)).body.pipeTo(
    new WritableStream({ write: (chunk) => void received.push(chunk) }),
  );

  await expect(download).rejects.toThrow('terminated');
  expect(() => unzipped(Buffer.concat(received))).toThrow('invalid zip data');
});

test('a download that the phone abandons holds no connection, and can be started again', async () => {
  const phone = new AbortController();
  const link = await anExportDuringWhich(() => phone.abort());

  const download = fetch(link.url, { signal: phone.signal }).then((response) =>
    response.arrayBuffer(),
  );

  await expect(download).rejects.toThrow('aborted');
  const { pool } = server.context;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  expect(Object.keys(await downloadZip(link))).toHaveLength(21);
});

test('an invoice issued during a download waits for nothing, and is in none of its files', async () => {
  const files = await downloadZip(await anExportDuringWhich((driver) => driver.invoiceRide()));

  expect(Object.keys(files)).toHaveLength(21);
  expect(csvRows(files['journal-des-ventes.csv'])).toHaveLength(10);
});
