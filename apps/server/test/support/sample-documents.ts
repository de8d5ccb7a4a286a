import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { aLogo } from './documents';
import { A_HOTEL } from './examples';
import type { ScratchServer } from './scratch-server';
import { succeed } from './test-driver';

const A_SOLE_TRADER = {
  legalName: 'Alex Exemple',
  legalForm: 'ME',
  shareCapital: null,
  rcsCity: null,
  vatRate: 0,
};

const A_MEDIATOR = {
  name: 'Médiation Exemple',
  address: '3 place Fictive, 75002 Paris',
  website: 'mediation.example',
};

const A_GREEK_AGENCY = {
  type: 'company',
  name: 'Παράδειγμα Travel',
  vatNumber: 'EL998877666',
  email: 'accounts@agency.example',
  address: { street: '1 Example Street', postcode: '105 57', city: 'Athens', country: 'GR' },
};

const A_GUEST_RIDE = {
  pickup: '8 avenue Fictive, Paris',
  dropoff: 'Aéroport Charles-de-Gaulle, terminal 2E',
  passengerName: 'Camille Exemple',
  clientReference: 'CH-412',
  fare: 120_00,
  extras: [{ label: 'Attente (heures)', quantity: 0.5, unitPrice: 40_00 }],
};

const invoiceAll = (driver, orders, fields = {}) => succeed(driver.invoice(orders, fields));

const deposit = (driver, [order], fields = {}) =>
  driver.must.issueDepositInvoice({
    body: { id: randomUUID(), orderId: order.id, gross: 33_00, ...fields },
  });

const credit = (driver, invoice, gross = 22_00) =>
  driver.must.issueCreditNote({
    body: { id: randomUUID(), invoiceId: invoice.id, gross, reason: 'Retard à la prise en charge' },
  });

async function finalInvoice(driver, orders, fields = {}) {
  await deposit(driver, orders, { paidWith: 'transfer' });
  return invoiceAll(driver, orders, fields);
}

async function partPaidReplacement(driver, orders) {
  const first = await invoiceAll(driver, orders);
  const allocations = [{ invoiceId: first.id, amount: 54_00 }];
  await driver.must.recordPayment({
    body: { id: randomUUID(), paidOn: first.issuedOn, method: 'cash', allocations },
  });
  await driver.must.correctInvoice({
    params: { id: first.id },
    body: { id: randomUUID(), reason: 'Erreur d’adresse' },
  });
  return invoiceAll(driver, orders);
}

/** One of each kind of Factur-X document. By default, a company bills a hotel for a guest's ride. */
export const SAMPLES = {
  business: {},
  paid: {
    profile: { mediator: A_MEDIATOR },
    client: {},
    rides: [{ fare: 60_00, priceBasis: 'gross' }],
    issue: (driver, orders) => invoiceAll(driver, orders, { paidWith: 'card' }),
  },
  'part-paid': { issue: partPaidReplacement },
  franchise: { profile: A_SOLE_TRADER, rides: [{ fare: 58_00 }] },
  guyane: {
    profile: {
      ...A_SOLE_TRADER,
      address: { street: '1 rue Exemple', postcode: '97300', city: 'Cayenne', country: 'FR' },
    },
  },
  monthly: {
    rides: range(22).map((index) => ({
      ...A_GUEST_RIDE,
      inMinutes: -60 - index * 700,
      clientReference: `CH-${400 + index}`,
      fare: 65_00,
      priceBasis: 'gross',
      extras: [],
    })),
  },
  'two-rates': {
    profile: { vatOnDebits: true },
    rides: [
      {
        fare: 95_50,
        priceBasis: 'gross',
        extras: [{ label: 'Bagage', quantity: 3, unitPrice: 5_00 }],
      },
      { kind: 'hourlyHire', dropoff: null, durationMinutes: 210, fare: 1_245_00, inMinutes: -600 },
    ],
  },
  'foreign-buyer': { client: A_GREEK_AGENCY },
  bilingual: { client: { ...A_GREEK_AGENCY, language: 'en' } },
  logo: { profile: { tradeName: 'Exemple Prestige' }, hasLogo: true },
  'other-scripts': { client: { name: 'Łucja Şahin, Ольга Примерова, 王示例, مثال تجريبي → 🚘 𓀀' } },
  deposit: { issue: deposit },
  'deposit-credit-note': {
    issue: async (driver, orders) => credit(driver, await deposit(driver, orders)),
  },
  final: { issue: finalInvoice },
  'final-paid': { issue: (driver, orders) => finalInvoice(driver, orders, { paidWith: 'cash' }) },
  'final-at-zero': { rides: [{ fare: 30_00 }], issue: finalInvoice },
  'credit-note': {
    issue: async (driver, orders) => credit(driver, await invoiceAll(driver, orders)),
  },
  'full-credit-note': {
    issue: async (driver, orders) => credit(driver, await finalInvoice(driver, orders), 121_00),
  },
};

/** Issues a document through the API, for a new driver. */
export async function issueSample(
  server: ScratchServer,
  {
    profile = {},
    client = A_HOTEL,
    rides = [A_GUEST_RIDE],
    hasLogo = false,
    issue = invoiceAll,
  } = {},
) {
  const driver = await server.aDriver({
    profile,
    email: `${randomUUID().slice(0, 8)}@vtc.example`,
  });
  if (hasLogo) await driver.must.saveLogo({ body: await aLogo().png().toBuffer() });
  const { id: clientId } = await driver.addClient(client);
  const orders = [];
  for (const ride of rides) orders.push(await driver.addOrder({ clientId, ...ride }));
  return { driver, orders, document: await issue(driver, orders) };
}
