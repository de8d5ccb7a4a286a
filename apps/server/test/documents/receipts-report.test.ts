import { expect, test } from 'vitest';
import { saveTakings, yearlyBook } from '../support/declarations';
import { readPdf } from '../support/read-documents';
import { testServer } from '../support/test-server';

const server = await testServer();

async function readReport(receipts) {
  const driver = await server.aDriver();
  for (const fields of receipts) await saveTakings(driver, fields);
  return readPdf(await yearlyBook(driver, 'receiptsPdf'));
}

const getTextLines = ({ pieces }) => pieces.map(({ str }) => str);

test('a report with no cash receipt has no cash note', async () => {
  const { text } = await readReport([{ method: 'transfer' }]);

  expect(text).not.toContain('en espèces');
});

test('an empty report states that the year has no receipt', async () => {
  const { text } = await readReport([]);

  expect(text).toContain('Aucune recette inscrite à ce livre pour 2027.');
});

test('a row states the date, method, reference, client, nature and amounts', async () => {
  const { text } = await readReport([{ reference: 'R-12' }]);

  expect(text).toContain(
    '10/03/2027 Virement R-12 Plateforme Exemple Transport de personnes 1 000,00 € 100,00 € 1 100,00 €',
  );
});

test('a client name of 36 characters fits on one line', async () => {
  const source = 'Grand Hôtel de la Gare Exemple Paris';

  const { pages } = await readReport([{ source }]);

  expect(getTextLines(pages[0])).toContain(source);
});

test('a reference wider than its column wraps after a hyphen', async () => {
  const { pages } = await readReport([{ reference: 'RELEVE-2027-000123456789' }]);

  expect(getTextLines(pages[0])).toEqual(expect.arrayContaining(['RELEVE-2027-', '000123456789']));
});

test('totals that overflow to page 2 are preceded by a receipt', async () => {
  const { pages } = await readReport(Array(17).fill({}));

  expect(pages[1].text).toMatch(/Plateforme Exemple.*Total mars 2027.*Total 2027/);
});
