import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { A_COMPANY_PROFILE } from '../support/examples';
import { refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

test('a profile is stored clean, whichever way its identifiers were typed', async () => {
  const profile = {
    siret: '123 456 782 00010',
    iban: 'fr41 99999 00001 0001234567k 27',
    phone: '+33 6 39 98 00 01',
  };
  const driver = await server.aDriver({ profile });

  expect(await driver.must.getProfile()).toMatchObject({
    id: driver.id,
    siret: '12345678200010',
    iban: 'FR4199999000010001234567K27',
    phone: '+33639980001',
    vatNumber: 'FR11123456782',
    carriageTerms: expect.stringContaining('acompte'),
  });
});

test.each([
  ['siret', '12345678200015', 'Ce SIRET est invalide'],
  ['iban', 'FR7699999000011234567890153', 'Cet IBAN est invalide'],
  ['shareCapital', undefined, 'Indiquez le capital social'],
  ['rcsCity', ' ', 'Indiquez la ville du greffe'],
])('a company’s profile with a bad %s is refused', async (field, value, message) => {
  const driver = await server.aDriver({ profile: null });

  const problem = await refusalOf(
    driver.api.saveProfile({ body: { ...A_COMPANY_PROFILE, [field]: value } }),
  );

  expect(problem.errors).toEqual([{ field, message: expect.stringContaining(message) }]);
  expect(await refusalOf(driver.api.getProfile())).toMatchObject({ code: 'profile_not_found' });
});

test('a sole trader under the franchise needs no capital, register or VAT number', async () => {
  const driver = await server.aDriver({
    profile: { legalForm: 'ME', shareCapital: undefined, rcsCity: undefined, vatRate: 0 },
  });

  expect(await driver.must.getProfile()).toMatchObject({ shareCapital: null, vatNumber: null });
  expect(await refusalOf(driver.api.changeProfile({ body: { legalForm: 'SASU' } }))).toMatchObject({
    code: 'invalid_input',
  });
});

test('a new VAT rate applies from today, and yesterday’s ride keeps the old one', async () => {
  const driver = await server.aDriver({ profile: { vatRate: 0 } });
  const yesterday = await driver.addOrder({ inMinutes: -24 * 60 });

  await driver.must.saveProfile({ body: { ...A_COMPANY_PROFILE, vatRate: 10_00 } });

  expect(await succeed(driver.invoice([yesterday]))).toMatchObject({ vat: 0 });
  expect(await driver.invoiceRide()).toMatchObject({ vat: 5_00 });
});

test('a VAT regime replaces those that start on or after its day', async () => {
  const driver = await server.aDriver({ profile: { vatRate: 0 } });
  const change = async (since, vatRate) =>
    (await driver.must.changeVatRegime({ body: { since, vatRate } })).vatRegimes;

  await change('2027-06-01', 10_00);

  expect(await change('2027-04-01', 10_00)).toEqual([
    { since: null, vatRate: 0 },
    { since: '2027-04-01', vatRate: 10_00 },
  ]);
  expect(await change('2027-04-01', 0)).toEqual([{ since: null, vatRate: 0 }]);
  expect(await change(null, 20_00)).toEqual([{ since: null, vatRate: 20_00 }]);
});

test('the VAT number follows a new SIRET, and the time zone a new address', async () => {
  const driver = await server.aDriver();
  const address = {
    street: '1 rue Exemple',
    postcode: '97400',
    city: 'Saint-Denis',
    country: 'FR',
  };

  expect(
    await driver.must.changeProfile({ body: { siret: '98765432400019', address } }),
  ).toMatchObject({
    vatNumber: 'FR14987654324',
    timeZone: 'Indian/Reunion',
  });
});

test('the SIREN cannot change while an invoice is live', async () => {
  const driver = await server.aDriver();
  await driver.invoiceRide();

  const refusal = await refusalOf(driver.api.changeProfile({ body: { siret: '98765432400019' } }));

  expect(refusal).toMatchObject({ status: 422, code: 'siren_fixed_by_invoices' });
});

test('the establishment can change while an invoice is live', async () => {
  const driver = await server.aDriver();
  await driver.invoiceRide();
  const body = { siret: '12345678200028' };

  expect(await driver.must.changeProfile({ body })).toMatchObject(body);
});

test('a mistyped SIREN can change once its invoices are credited', async () => {
  const driver = await aBillingDriver(server);
  await driver.correct(await driver.invoiceRide());
  const body = { siret: '98765432400019' };

  expect(await driver.must.changeProfile({ body })).toMatchObject(body);
});
