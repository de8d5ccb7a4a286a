import { EXTENDED, expect, test } from './support/fixtures';

test(
  'a newcomer reaches six months of invented data from the first screen',
  EXTENDED,
  async ({ phoneOf }) => {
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
  },
);
