import { buffer, text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { csvFile } from '../../src/downloads/csv';
import { createZipFile } from '../../src/downloads/zip';
import { createBulkThrottle } from '../../src/http/bulk-throttle';
import { unzipped } from '../support/archives';

const createZip = (entries) => createZipFile('a.zip', entries, createBulkThrottle());

test('a CSV keeps line breaks inside their cell, and disarms every kind of formula', async () => {
  const notes = ['deux\nlignes', '+33', '-1', '@a', null];

  const file = await text(csvFile({ Note: (note) => note, Prix: () => -5 }, [notes]));

  expect(file).toBe(
    "\ufeffNote;Prix\r\n\"deux\nlignes\";-0,05\r\n'+33;-0,05\r\n'-1;-0,05\r\n'@a;-0,05\r\n;-0,05\r\n",
  );
});

test('a ZIP holds bytes, text and text that comes in pieces, each with its checksum', async () => {
  async function* pieces() {
    yield* ['1234', '', '56789'];
  }
  const entries = [
    { name: 'pièces.txt', input: pieces() },
    { name: 'a/bytes', input: Buffer.from([0, 255]) },
    { name: 'empty', input: '' },
  ];

  const archive = await buffer(createZip(entries).content);

  expect(unzipped(archive)).toEqual({
    'pièces.txt': Buffer.from('123456789'),
    'a/bytes': Buffer.from([0, 255]),
    empty: Buffer.alloc(0),
  });
  const firstInIndex = archive.indexOf('PK\x01\x02');
  expect(archive.readUInt32LE(firstInIndex + 16)).toBe(0xcbf4_3926);
});

test('text that fails midway fails its ZIP, rather than leave a short file in it', async () => {
  async function* pieces() {
    yield 'first page';
    throw new Error('the database has gone');
  }

  const { content } = createZip([{ name: 'journal.csv', input: pieces() }]);

  await expect(buffer(content)).rejects.toThrow('the database has gone');
});

test('a ZIP holds more than 65,535 files', async () => {
  const entries = range(66_000).map((n) => ({ name: `${n}.xml`, input: Buffer.from(String(n)) }));

  const files = unzipped(Buffer.concat(await createZip(entries).content.toArray()));

  expect(Object.keys(files)).toHaveLength(66_000);
  expect(files['65999.xml'].toString()).toBe('65999');
});

test('a ZIP is made no faster than it is read, and stops when its reader leaves', async () => {
  const source = { asked: 0, isClosed: false };
  function* endless() {
    try {
      for (;;) yield { name: String(source.asked++), input: Buffer.alloc(100_000) };
    } finally {
      source.isClosed = true;
    }
  }
  const { content } = createZip(endless());

  await content.take(1).toArray();
  await finished(content).catch(() => {});

  expect(source.isClosed).toBe(true);
  expect(source.asked).toBeLessThan(4);
});
