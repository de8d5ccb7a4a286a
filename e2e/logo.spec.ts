import { aLogo } from '@vtc/server/test/support/documents';
import { expect, test } from './support/fixtures';

test('a driver adds a logo, is told why a file will not do, and removes the logo', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver();
  const phone = await phoneOf(driver);

  async function choose(buffer: Buffer) {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.tap(/^Choisir une/),
    ]);
    await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  }

  await phone.tap(/Plus/);
  await phone.tap(/Profil/);
  await phone.tap('Logo');
  await phone.sees('Ajoutez votre logo');
  await choose(Buffer.from('Pas une image'));
  await phone.sees('Ce fichier n’est pas une image PNG, JPEG ou WebP.');
  await phone.review('logo-refused');

  await choose(await aLogo().png().toBuffer());
  await expect(phone.control('Choisir une autre image')).toBeEnabled();
  await phone.review('logo');
  expect((await driver.must.getLogo()).image).toMatch(/^data:image\/png/);

  await phone.tap('Retirer le logo');
  await phone.tap('Retirer');
  await phone.sees('Ajoutez votre logo');
  expect(await driver.must.getLogo()).toEqual({ image: null });
});
