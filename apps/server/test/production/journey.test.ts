import { expect, test } from 'vitest';
import { aLogo } from '../support/documents';
import { A_COMPANY_PROFILE, A_PASSENGER } from '../support/examples';
import { eventually, productionSite } from '../support/production-site';

test('the built server takes a driver from a mailed code to an invoice, and logs nothing of theirs', async () => {
  const site = await productionSite();
  await site.emptyDatabase();
  const server = await site.start();

  const driver = await site.aDriver(server);
  await driver.must.saveLogo({ body: await aLogo().png().toBuffer() });
  await driver.must.suggestPlaces({ query: { text: 'Orly' } });
  const invoice = await driver.invoiceRide();
  const links = await driver.must.getDocumentLinks({ params: { id: invoice.id } });
  const pdf = await server.fetch(links.pdf);

  expect(links.pdf).toMatch(/^https:\/\/api\.example\//);
  expect(await pdf.text()).toMatch(/^%PDF-.*factur-x\.xml/s);
  expect(await (await server.fetch(links.facturx)).text()).toContain('GrandTotalAmount>55.00<');
  await eventually(site.pendingFiles).toBe(0);
  expect(await site.audit()).toMatchObject({ exitCode: 0, documents: 1, faults: [] });
  expect(await server.stop()).toBe(0);

  expect(server.logs).toContainEqual(
    expect.objectContaining({
      reqId: pdf.headers.get('request-id'),
      route: '/v1/document-files/:token',
      status: 200,
    }),
  );
  const logged = JSON.stringify(server.logs.map(({ pid: _, ...line }) => line));
  const { accessToken, refreshToken } = await driver.tokens();
  const secrets = [
    accessToken,
    refreshToken,
    links.pdf.split('/').at(-1),
    site.settings.SIGNING_KEYS,
  ];
  const personal = [driver.email, A_PASSENGER.name, A_COMPANY_PROFILE.iban, 'Orly'];
  for (const text of [...secrets, ...personal]) expect(logged).not.toContain(text);
  expect(logged.split(/\W/)).not.toContain(site.smtp.received[0].text.match(/\d{6}/)[0]);
});

test('the public port has security headers, and neither dev controls nor metrics', async () => {
  const server = await (await productionSite()).start();

  const statusOf = async (path) => (await server.fetch(path)).status;
  for (const path of ['/health', '/health/live']) expect(await statusOf(path)).toBe(200);
  for (const path of ['/dev', '/dev/mail', '/metrics']) expect(await statusOf(path)).toBe(404);
  for (const path of ['/health', '/v1/profile', '/legal/terms', '/nowhere']) {
    expect(Object.fromEntries((await server.fetch(path)).headers)).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  }
  expect((await server.metrics()).split('\n')).toEqual(
    expect.arrayContaining([
      'http_request_duration_seconds_count{method="GET",route="/v1/profile",status="401"} 1',
      'documents_pending 0',
      'jobs_failing 0',
    ]),
  );
});

test('it refuses to start on bad settings, and names each one', async () => {
  const site = await productionSite();
  expect(await site.run([], { SIGNING_KEYS: '', PUBLIC_URL: 'http://api.example' })).toEqual({
    exitCode: 2,
    stdout: '',
    stderr: 'PUBLIC_URL: must start with https://\nSIGNING_KEYS: is required\n',
  });
});

test('it says in one line that its database does not exist', async () => {
  const site = await productionSite();
  expect(await site.run([], { DATABASE_URL: `${site.settings.DATABASE_URL}_typo` })).toEqual({
    exitCode: 2,
    stdout: '',
    stderr: expect.stringMatching(/^DATABASE_URL: cannot prepare this database: .*_typo.*\n$/),
  });
});
