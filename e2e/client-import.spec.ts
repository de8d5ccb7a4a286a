import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const FILE = `Mes clients
Nom;Téléphone;SIRET
EXEMPLE Anais;0639980012;
Zoé Modèle;06 39;
Hôtel Exemple;;11122233700011
${Array.from({ length: 300 }, (_, number) => `Passager ${number};;`).join('\n')}`;

async function chooseFile(phone: Phone, content: string) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choisir un fichier'),
  ]);
  await chooser.setFiles({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content, 'latin1'),
  });
}

test('a file is previewed with its duplicates and faults, and a second import adds nothing', async ({
  server,
  phoneOf,
}) => {
  const driver = await server.aDriver({ premium: false });
  await driver.addClient();
  const phone = await phoneOf(driver);
  await phone.tap('Clients');
  await phone.tap('Importer des clients');
  await chooseFile(phone, 'Date;Montant');
  await phone.sees('Ajoutez une ligne de titres');
  await phone.review('import');

  await chooseFile(phone, FILE);
  await phone.sees('Ligne 4');
  await expect(phone.control(/EXEMPLE Anais/)).not.toBeChecked();
  await phone.review('import-preview');
  await phone.tap(/Zoé Modèle/);
  await phone.goOffline();
  await phone.tap(/Importer 301/);
  await phone.sees('Connexion impossible, réessayez');
  await phone.goOnline();
  await phone.tap(/Importer 301/);
  await phone.sees('301 clients importés');
  await phone.sees('Hôtel Exemple');
  expect(await driver.records('client')).toHaveLength(302);

  await phone.tap('Importer des clients');
  await chooseFile(phone, FILE.replace(/Zoé.*/, ''));
  await phone.sees('302 doublons possibles');
  await expect(phone.control('Rien à importer')).toBeDisabled();
});
