import { expect, test } from 'vitest';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();

async function aLinkedInvoice() {
  const driver = await server.aDriver({ premium: false });
  const request = { params: { id: (await driver.invoiceRide()).id } };
  return { driver, request, ...(await driver.must.createClientLink(request)) };
}

async function expectDead(url: string) {
  const response = await fetch(url);
  expect(response.status).toBe(404);
  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(await response.text()).toContain('<h1>Ce lien n’est plus valable</h1>');
}

test('a client’s link is short, stays the same, and opens the PDF years later with no account', async () => {
  const { driver, request, url } = await aLinkedInvoice();
  expect(new URL(url).pathname).toMatch(/^\/d\/[0-9a-f]{32}$/);

  await server.setClock('2031-03-15T09:00:00Z');
  const response = await fetch(url);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'inline; filename="F-2027-0001.pdf"',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
  });
  expect(await response.text()).toMatch(/^%PDF-/);
  expect(await driver.must.createClientLink(request)).toEqual({ url });
});

test('a revoked link stays dead after a new one is made', async () => {
  const { driver, request, url } = await aLinkedInvoice();

  await driver.must.revokeClientLink(request);
  expect(await driver.must.getClientLink(request)).toEqual({ url: null });
  const renewed = await driver.must.createClientLink(request);

  await expectDead(url);
  expect(await (await fetch(renewed.url)).text()).toMatch(/^%PDF-/);
});

test('a link that was cut short, or whose account was deleted, is dead', async () => {
  const { driver, url } = await aLinkedInvoice();
  await expectDead(url.slice(0, -1));

  await driver.must.deleteAccount();
  await expectDead(url);
});

test('another driver can neither see, make nor revoke a document’s link', async () => {
  const { driver, request, url } = await aLinkedInvoice();
  const other = await server.aDriver();

  expect(await other.must.getClientLink(request)).toEqual({ url: null });
  expect(await refusalOf(other.api.createClientLink(request))).toMatchObject({ status: 404 });
  await other.must.revokeClientLink(request);

  expect(await driver.must.getClientLink(request)).toEqual({ url });
});
