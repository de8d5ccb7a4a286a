import { aFlatFare } from '@vtc/server/test/support/flat-fares';
import { testServer } from '@vtc/server/test/support/test-server';
import { expect, test } from 'vitest';
import { asTyped, getOrderFormSchema } from '../src/features/orders/editor/order-form';
import { useSuggestedDistance } from '../src/features/orders/editor/use-suggested-distance';
import { useSuggestedFare } from '../src/features/orders/editor/use-suggested-fare';
import { useDraftForm } from '../src/forms/use-draft-form';
import { renderHook } from './support/render-hook';
import { noNetwork, testPhone } from './support/test-phone';

const server = await testServer();

const STATION = 'Gare de Lyon, Paris';
const AIRPORT = 'Aéroport d’Orly';
const UNKNOWN_ADDRESS = 'Quai Fictif, Genève';
const METERED_FARE = '35,20';
const AIRPORT_FLAT_FARE = { dropoff: AIRPORT, fare: 60_00 };
const DEAUVILLE_FLAT_FARE = { dropoff: 'Deauville', fare: 390_00 };
const AIRPORT_RIDE = { pickup: STATION, dropoff: AIRPORT, distanceMeters: 20_000 };
const AT_FLAT_FARE = { ...AIRPORT_RIDE, fare: 60_00, priceBasis: 'gross' };

async function createPhone(...flatFares) {
  const driver = await server.aDriver();
  for (const fields of flatFares) await driver.must.createFlatFare(aFlatFare(fields));
  const phone = await testPhone(server, driver);
  await phone.sync();
  return phone;
}

/** The order editor's form and suggestions, without its fields. Opening it again resumes its draft. */
async function openEditor(phone, fields = {}, { isSavedOrder = false } = {}) {
  const order = { priceBasis: 'net', scheduledAt: '2027-03-16T09:00:00.000Z', ...fields };
  const zone = 'Europe/Paris';
  const editor = await renderHook(phone, function useEditor() {
    const form = useDraftForm('order', getOrderFormSchema(zone), asTyped(order, zone));
    const measured = useSuggestedDistance(form, isSavedOrder);
    return { form, measured, ...useSuggestedFare(form, isSavedOrder) };
  });
  const { form } = editor.current;
  return {
    form,
    close: editor.unmount,
    typeRoute(addresses) {
      for (const [name, address] of Object.entries(addresses))
        form.setValue(name, { address, coordinates: null });
    },
    expectFare: (fare) => expect.poll(() => form.getValues('fare')).toBe(fare),
    waitForFlatFare: (fare) => expect.poll(() => editor.current.flatFare?.fare).toBe(fare),
    waitForMeasurement: () => expect.poll(() => editor.current.measured).toBeTruthy(),
    waitForFailedLookup: () => expect.poll(() => editor.current.measured).toBeNull(),
  };
}

test('a route that cannot be measured does not keep the previous route’s price', async () => {
  const editor = await openEditor(await createPhone());
  editor.typeRoute({ pickup: STATION, dropoff: AIRPORT });
  await editor.expectFare(METERED_FARE);

  editor.typeRoute({ dropoff: UNKNOWN_ADDRESS });

  await editor.expectFare('');
});

test('a duplicated ride is measured again when its route changes', async () => {
  const copy = { pickup: STATION, dropoff: 'Versailles', distanceMeters: 50_000, fare: 100_00 };
  const editor = await openEditor(await createPhone(), copy);

  editor.typeRoute({ dropoff: AIRPORT });

  await editor.expectFare(METERED_FARE);
});

test('a duplicated ride takes the flat fare of its new route', async () => {
  const copy = { pickup: STATION, dropoff: AIRPORT, fare: 50_00 };
  const editor = await openEditor(await createPhone(DEAUVILLE_FLAT_FARE), copy);

  editor.typeRoute({ dropoff: 'Deauville' });

  await editor.expectFare('390,00');
});

test('a distance typed in a resumed draft is kept when the route changes', async () => {
  const phone = await createPhone();
  const draft = await openEditor(phone);
  draft.form.setValue('distanceMeters', '540');
  draft.close();
  const editor = await openEditor(phone);

  editor.typeRoute({ pickup: STATION, dropoff: UNKNOWN_ADDRESS });

  await editor.waitForFailedLookup();
  expect(editor.form.getValues('distanceMeters')).toBe('540');
});

test('offline, a resumed draft keeps its metered price until its route changes', async () => {
  const phone = await createPhone();
  const draft = await openEditor(phone);
  draft.typeRoute({ pickup: STATION, dropoff: AIRPORT });
  await draft.expectFare(METERED_FARE);
  draft.close();
  phone.fetch = noNetwork;
  const editor = await openEditor(phone);
  await editor.waitForFailedLookup();
  await editor.expectFare(METERED_FARE);

  editor.typeRoute({ dropoff: 'Versailles' });

  await editor.expectFare('');
});

test('a resumed draft takes the flat fare of its new route', async () => {
  const phone = await createPhone(AIRPORT_FLAT_FARE, DEAUVILLE_FLAT_FARE);
  const draft = await openEditor(phone);
  draft.typeRoute({ pickup: 'Paris', dropoff: AIRPORT });
  await draft.expectFare('60,00');
  draft.close();
  const editor = await openEditor(phone);
  await editor.waitForFlatFare(60_00);

  editor.typeRoute({ dropoff: 'Deauville' });

  await editor.expectFare('390,00');
});

test('discarding a draft keeps a saved ride at its flat fare', async () => {
  const phone = await createPhone(AIRPORT_FLAT_FARE);
  const draft = await openEditor(phone, AT_FLAT_FARE, { isSavedOrder: true });
  draft.typeRoute({ pickup: '3 rue Fictive, 75001 Paris' });
  draft.close();
  const editor = await openEditor(phone, AT_FLAT_FARE, { isSavedOrder: true });
  await editor.waitForFlatFare(60_00);

  editor.form.draft.discard();

  await editor.waitForMeasurement();
  expect(editor.form.getValues()).toMatchObject({ pickup: { address: STATION }, fare: '60,00' });
});

test('a saved ride keeps its flat fare when its address no longer matches', async () => {
  const editor = await openEditor(await createPhone(AIRPORT_FLAT_FARE), AT_FLAT_FARE, {
    isSavedOrder: true,
  });
  await editor.waitForFlatFare(60_00);

  editor.typeRoute({ pickup: '3 rue Fictive' });

  await editor.waitForFlatFare(undefined);
  await editor.expectFare('60,00');
});

test('an extra keeps its value when a flat fare switches the ride to TTC', async () => {
  const extras = [{ label: 'Siège bébé', quantity: 1, unitPrice: 10_00 }];
  const order = { ...AIRPORT_RIDE, fare: 40_00, extras };
  const phone = await createPhone(DEAUVILLE_FLAT_FARE);
  const editor = await openEditor(phone, order, { isSavedOrder: true });

  editor.typeRoute({ dropoff: 'Deauville' });

  await editor.expectFare('390,00');
  expect(editor.form.getValues()).toMatchObject({
    priceBasis: 'gross',
    extras: [{ unitPrice: '11,00' }],
  });
});
