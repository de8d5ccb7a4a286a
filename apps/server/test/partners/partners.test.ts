import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/security/rate-limits';
import { A_PARTNER_PROFILE, withPhone } from '../support/partners';
import { errorCodes, refusalOf, succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const rateLimits = mapValues(RATE_LIMITS, (limit, name) =>
  name === 'invitationsPerDriver' ? limit : { ...limit, most: 1e9 },
);
const server = await testServer({ settings: { rateLimits } });

const invite = (driver, email) => driver.api.invitePartner({ body: { id: randomUUID(), email } });
const partnershipsOf = async (driver) => (await driver.must.listPartnerships()).partnerships;

test('a driver without Premium accepts an invitation, and only then is named to the inviter', async () => {
  const inviter = await withPhone(server, await server.aDriver());
  const invitee = await withPhone(
    server,
    await server.aDriver({ premium: false, profile: A_PARTNER_PROFILE }),
  );

  const invitation = await succeed(invite(inviter, ` ${invitee.email.toUpperCase()} `));
  expect(invitation).toMatchObject({ status: 'invited', email: invitee.email, business: null });
  expect(await invitee.pushes()).toMatchObject([
    { title: 'Invitation d’un confrère', opens: { kind: 'partners' } },
  ]);
  expect(await partnershipsOf(invitee)).toMatchObject([
    { invitedBy: 'partner', business: { name: 'Exemple Transport' } },
  ]);

  await invitee.must.acceptPartnership({ params: { id: invitation.id } });
  expect(await inviter.pushTitles()).toEqual(['Invitation acceptée']);
  expect(await partnershipsOf(inviter)).toMatchObject([
    {
      status: 'active',
      partnerId: invitee.id,
      business: { name: 'Karim Exemple', vtcRegistration: 'EVTC075270002' },
    },
  ]);
});

test('an invitation needs Premium, and the exact address of another driver not yet invited', async () => {
  const [driver, free] = [await server.aDriver(), await server.aDriver({ premium: false })];
  await succeed(invite(driver, free.email));

  const refused = await Promise.all([
    invite(free, driver.email),
    invite(driver, free.email.slice(1)),
    invite(driver, driver.email),
    invite(driver, free.email),
  ]);

  expect(errorCodes(refused)).toEqual([
    'premium_required',
    'partner_not_found',
    'self_invitation',
    'already_invited',
  ]);
});

test('only the invited driver can accept, and a declined invitation can be sent again', async () => {
  const [inviter, invitee, stranger] = await Promise.all([1, 2, 3].map(() => server.aDriver()));
  const invitation = { params: { id: (await succeed(invite(inviter, invitee.email))).id } };

  const refused = await Promise.all([
    inviter.api.acceptPartnership(invitation),
    stranger.api.acceptPartnership(invitation),
    stranger.api.removePartnership(invitation),
  ]);
  await invitee.must.removePartnership(invitation);
  refused.push(await invitee.api.acceptPartnership(invitation));

  expect(errorCodes(refused)).toEqual(Array(4).fill('partnership_not_found'));
  expect(await partnershipsOf(inviter)).toEqual([]);
  expect(await succeed(invite(inviter, invitee.email))).toMatchObject({ status: 'invited' });
});

test('two drivers who invite each other at the same moment become partners, once', async () => {
  const [one, other] = [await server.aDriver(), await server.aDriver()];

  const sent = await Promise.all([invite(one, other.email), invite(other, one.email)]);

  expect(errorCodes(sent)).toEqual([]);
  expect(await partnershipsOf(one)).toMatchObject([{ status: 'active', partnerId: other.id }]);
});

test('addresses that belong to nobody count towards the twenty invitations of a day', async () => {
  const driver = await server.aDriver();
  await Promise.all(Array.from({ length: 20 }, (_, n) => invite(driver, `${n}@nobody.example`)));

  expect(await refusalOf(invite(driver, 'last@nobody.example'))).toMatchObject({ status: 429 });
});
