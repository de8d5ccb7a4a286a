import { randomUUID } from 'node:crypto';

export const saveTakings = (driver, { id = randomUUID(), ...fields } = {}) =>
  driver.must.saveOutsideTakings({
    params: { id },
    body: {
      source: 'Plateforme Exemple',
      collectedOn: '2027-03-10',
      gross: 1_100_00,
      vatRate: 10_00,
      method: 'transfer',
      reference: null,
      alreadyDeclared: false,
      ...fields,
    },
  });

export async function yearlyBook(driver, kind, year = 2027) {
  const { url } = await driver.must.linkToYearlyBook({ body: { kind, year } });
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download refused: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}
