import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { A_HOTEL } from '../support/examples';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';
import { sheet, workbook } from '../support/workbook';

const server = await testServer();
const newcomer = await server.aDriver({ premium: false });
const preview = (file: string | Uint8Array, driver = newcomer) =>
  driver.must.previewClientImport({ body: Buffer.from(file) });

const ROWS = [
  'Nom;Prénom;Société;Téléphone;Adresse;Code postal;Ville;SIRET',
  'Exemple;Anaïs;;0639980012;1, rue Exemple;06000;Nice;',
  'Fictif;Jérôme;Hôtel Exemple;01 99 00 12 34;;;;11122233700011',
].map((row) => row.split(';'));
const BLANK = {
  email: null,
  address: null,
  siret: null,
  vatNumber: null,
  contactName: null,
  billingEmail: null,
  duplicate: null,
};
const CLIENTS = [
  {
    ...BLANK,
    type: 'private',
    name: 'Anaïs Exemple',
    phone: '+33639980012',
    address: { street: '1, rue Exemple', postcode: '06000', city: 'Nice', country: 'FR' },
  },
  {
    ...BLANK,
    type: 'company',
    name: 'Hôtel Exemple',
    phone: '+33199001234',
    siret: '11122233700011',
    contactName: 'Jérôme Fictif',
  },
];

const csv = (rows = ROWS, separator = ';') =>
  rows.map((row) => row.map((cell) => `"${cell}"`).join(separator)).join('\r\n');
const asNumbers = ROWS.map((row) => row.map((cell) => (/^\d+$/.test(cell) ? Number(cell) : cell)));
const retitled = (titles: string) => csv([titles.split(';'), ...ROWS.slice(1)]);

describe('reading a file', () => {
  test('a SIREN column before the SIRET column does not hide the SIRET', async () => {
    const { clients } = await preview(
      'Société;SIREN;SIRET\nHôtel Exemple;111222337;11122233700011',
    );

    expect(clients).toMatchObject([{ siret: '11122233700011' }]);
  });

  test.each(
    Object.entries({
      'UTF-8': csv(),
      'UTF-8 with a byte order mark': `\ufeff${csv()}`,
      'Windows-1252': Buffer.from(csv(), 'latin1'),
      'UTF-16 with tabs': Buffer.from(`\ufeff${csv(ROWS, '\t')}`, 'utf16le'),
      'commas and a separator hint': `sep=,\n${csv(ROWS, ',')}`,
      'titles, blank rows and a total': `Clients\nExport de mars, 2027\n\n${csv().replaceAll('\r\n', '\n;;\n')}\nTotal;2\n`,
      'capitals and abbreviations': retitled(
        'NOM;PRENOM;RAISON SOCIALE;TEL.;ADRESSE 1;CP;VILLE;N° SIRET',
      ),
      'English titles': retitled(
        'Last Name;first_name;Organization Name;Phone 1 - Value;Street;ZIP;City;Siret',
      ),
      'Excel, with codes turned into numbers': workbook(sheet(asNumbers)),
      'Excel, behind a cover sheet': workbook(sheet([['Clients']]), sheet([[], ...ROWS])),
    }),
  )('%s gives the same clients', async (_, file) => {
    expect(await preview(file)).toEqual({ clients: CLIENTS, problems: [] });
  });

  test.each(['Nom / Raison sociale', 'Raison sociale ou nom', 'Société / Nom'])(
    'a column titled « %s » holds people as well as firms',
    async (title) => {
      const { clients } = await preview(
        `${title};SIRET\nAnaïs Exemple;\nHôtel Exemple;11122233700011`,
      );

      expect(clients).toMatchObject([
        { name: 'Anaïs Exemple', type: 'private' },
        { name: 'Hôtel Exemple', type: 'company' },
      ]);
    },
  );

  test('the characters that only Windows-1252 has come out whole', async () => {
    const { clients } = await preview(Buffer.from('Nom\nC\x9cur d\x92Île', 'latin1'));
    expect(clients).toMatchObject([{ name: 'Cœur d’Île' }]);
  });

  test('an address may be in one column, or abroad', async () => {
    const { clients } = await preview(`Client;Adresse;CP;Ville;Pays;N° TVA
Zoé Modèle;BP 10001, 2 quai Fictif - 69002 Lyon
Voorbeeld BV;Straat 1;1011 AB;Amsterdam;Pays-Bas;NL004567891B79
Marc Fictif;Rue Exemple 2;1000;Bruxelles;Belgium`);

    expect(clients).toMatchObject([
      { address: { street: 'BP 10001, 2 quai Fictif', postcode: '69002', city: 'Lyon' } },
      { type: 'company', address: { postcode: '1011 AB', country: 'NL' } },
      { address: { postcode: '1000', country: 'BE' } },
    ]);
  });

  test('a faulty detail is named by its row, and costs only itself', async () => {
    const { clients, problems } = await preview(
      'Mes clients\nNom;Tél;SIRET\n\nZoé Modèle;06 39;\n;0639980013;\nAgence Exemple;;1,11222E+13',
    );

    expect(clients).toMatchObject([
      { name: 'Zoé Modèle', phone: null },
      { name: 'Agence Exemple', siret: null },
    ]);
    expect(problems).toEqual([
      { row: 4, message: expect.stringContaining('Téléphone « 06 39 »') },
      { row: 5, message: expect.stringContaining('Le nom manque') },
      { row: 6, message: expect.stringContaining('Le tableur a arrondi ce numéro') },
    ]);
  });

  test.each([
    ['no header', 'Anaïs Exemple;0639980012', 'import_header_missing'],
    ['a quote left open', 'Nom\n"Anaïs\nZoé', 'import_quote_unclosed'],
    ['the old Excel format', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'import_unreadable'],
    ['its end cut off', workbook(sheet(ROWS)).slice(0, 300), 'import_unreadable'],
    ['too many rows', `Nom\n${'Zoé\n'.repeat(20_001)}`, 'import_too_long'],
    [
      'a cell in the far corner',
      workbook(`${sheet(ROWS)}<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>`),
      'import_too_long',
    ],
    ['over 10 MB', Buffer.alloc(10 * 2 ** 20 + 1, 'a'), 'too_large'],
  ])('a file with %s is refused with the cause', async (_, file, code) => {
    expect(
      await refusalOf(newcomer.api.previewClientImport({ body: Buffer.from(file) })),
    ).toMatchObject({ code });
  });
});

test('duplicates are flagged, of saved clients and within the file, and nothing is saved', async () => {
  const driver = await server.aDriver();
  await driver.addClient();
  await driver.must.deleteClient({ params: await driver.addClient({ name: 'Zoé Modèle' }) });

  const { clients } = await preview(
    'Nom;Mail\nMme EXEMPLE Anais;\nZoé Modèle;zoe@client.example\nZ. Modèle;ZOE@client.example',
    driver,
  );

  expect(clients.map(({ duplicate }) => duplicate)).toEqual([
    { name: 'Anaïs Exemple', shares: 'name' },
    null,
    { name: 'Zoé Modèle', shares: 'email' },
  ]);
  expect(await driver.records('client')).toHaveLength(2);
});

test('importing twice adds nothing, and imported companies are verified afterwards', async () => {
  const driver = await server.aDriver();
  const clients = (await preview(csv(), driver)).clients.map((client) => ({
    ...client,
    id: randomUUID(),
  }));

  await driver.must.addClientBatch({ body: { clients } });
  await driver.must.addClientBatch({ body: { clients } });
  await server.runJobs();

  const saved = await driver.records('client');
  expect(saved).toHaveLength(2);
  expect(saved.find(({ siret }) => siret === A_HOTEL.siret)).toMatchObject({ siretVerified: true });
  expect((await preview(csv(), driver)).clients).toMatchObject([
    { duplicate: { shares: 'phone' } },
    { duplicate: { shares: 'siret' } },
  ]);
});

test.each([
  ['a category that starts like « particulier »', 'Société;Catégorie\nHôtel Exemple;Partenaire'],
  ['a private status', 'Nom;Statut;Type\nHôtel Exemple;Privé;Entreprise'],
  ['its type in a second column', 'Nom;Statut;Type\nHôtel Exemple;Actif;Entreprise'],
])('a company with %s is imported as a company', async (_, file) => {
  expect((await preview(file)).clients).toMatchObject([{ type: 'company', name: 'Hôtel Exemple' }]);
});

test('a SIRET dropped from a private client is reported', async () => {
  const { problems } = await preview('Nom;Type;SIRET\nDurand;Particulier;11122233700011');

  expect(problems).toMatchObject([{ message: expect.stringContaining('son SIRET') }]);
});

test.each([
  ['the billing one', '5 avenue Fictive;69006;Lyon', { street: '5 avenue Fictive', city: 'Lyon' }],
  ['the main one if the other is empty', ';;', { street: '1 rue Exemple', city: 'Paris' }],
])('of two addresses, a client keeps %s', async (_, billingCells, address) => {
  const header = 'Nom;Adresse;CP;Ville;Adresse de facturation;CP facturation;Ville de facturation';

  const { clients } = await preview(`${header}\nExemple;1 rue Exemple;75001;Paris;${billingCells}`);

  expect(clients).toMatchObject([{ address }]);
});

test.each(['0199001234', '12'])('a mobile number is preferred to %s', async (landline) => {
  const { clients } = await preview(`Nom;Téléphone fixe;Portable\nExemple;${landline};0639980012`);

  expect(clients).toMatchObject([{ phone: '+33639980012' }]);
});

test.each([
  [
    'Adresse;CP;Ville;Adresse de facturation;CP;Ville',
    '1 rue A;75001;Paris;5 rue B;69006;Lyon',
    '5 rue B',
    'Lyon',
    'FR',
  ],
  ['Adresse;Adresse de facturation;CP;Ville', '1 rue A;;75001;Paris', '1 rue A', 'Paris', 'FR'],
  ['Adresse;CP;Ville;Adresse de facturation', '1 rue A;75001;Paris;idem', '1 rue A', 'Paris', 'FR'],
  [
    'Adresse;CP;Ville;Adresse de facturation',
    '1 rue A;75001;Paris;5 rue B 69006 Lyon',
    '5 rue B',
    'Lyon',
    'FR',
  ],
  [
    'Adresse;Pays;Adresse de facturation;CP;Ville',
    '1 rue A;Belgique;5 rue B;1000;Bruxelles',
    '5 rue B',
    'Bruxelles',
    'BE',
  ],
])(
  'the columns %s with %s give one whole address',
  async (titles, cells, street, city, country) => {
    const { clients } = await preview(`Nom;${titles}\nExemple;${cells}`);

    expect(clients).toMatchObject([{ address: { street, city, country } }]);
  },
);

test('a second street line is not taken for another address', async () => {
  const { clients } = await preview(
    'Nom;Adresse de facturation;Adresse 2;CP;Ville\nExemple;1 rue A;Bât. B;75001;Paris',
  );

  expect(clients).toMatchObject([{ address: { street: '1 rue A, Bât. B' } }]);
});

test('a row with two addresses reports the one that is kept', async () => {
  const { problems } = await preview(
    'Nom;Adresse;Adresse de facturation;CP;Ville\nExemple;1 rue A;5 rue B;75001;Paris',
  );

  expect(problems).toMatchObject([{ message: expect.stringContaining('5 rue B 75001 Paris') }]);
});
