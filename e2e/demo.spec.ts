import { expect, test } from './support/fixtures';

test('a newcomer reaches six months of invented data from the first screen', async ({
  phoneOf,
}) => {
  const phone = await phoneOf();

  await Promise.all([
    phone.page.waitForEvent('load', { timeout: 0 }),
    phone.tap('Essayer avec des données inventées'),
  ]);

  await expect(phone.control('Justificatif')).toBeVisible();
  await phone.review('demo-home');
  for (const [tab, row] of [
    ['Courses', /Exemple/],
    ['Factures', /F-2027-00/],
    ['Clients', 'Marc Fictif'],
  ]) {
    await phone.tap(tab);
    await phone.sees(row);
    await phone.review(`demo-${tab.toLowerCase()}`);
  }

  await phone.tap(/^Marc Fictif/);
  await phone.sees('Reste dû');
  for (const [list, row, name] of [
    ['Toutes ses courses', 'Gare Montparnasse', 'client-rides'],
    ['Tous ses documents', /F-2027-00/, 'client-documents'],
  ]) {
    await phone.tap(list);
    await expect(phone.control(list)).toBeHidden();
    await phone.sees(row);
    await phone.review(name);
    await phone.tap('Retour');
  }
});
