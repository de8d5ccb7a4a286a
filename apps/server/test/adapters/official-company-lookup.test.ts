import { err, ok } from 'neverthrow';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { officialCompanyLookup } from '../../src/adapters/company-register/official-company-lookup';
import { INVENTED_COMPANIES, UNKNOWN_SIRET } from '../stand-ins/invented-companies';
import { OUTAGES, startLocalService } from '../support/local-service';

const BRANCH = '12345678200028';
const FOREIGN_COMPANY = {
  siren: '666777883',
  nom_complet: 'BEISPIEL REISEN',
  nature_juridique: '3220',
  siege: {
    siret: '66677788300015',
    adresse: '1 BEISPIELSTRASSE 10115 BERLIN ALLEMAGNE',
    libelle_pays_etranger: 'ALLEMAGNE',
  },
};
let searches: Record<string, string>[];
let isOverLimit: boolean;

const register = await startLocalService((http) =>
  http.get('/search', ({ query }, reply) => {
    searches.push(query);
    if (isOverLimit)
      return reply.status(429).header('retry-after', '60').send({ erreur: 'Trop de requêtes' });
    if (query.minimal !== 'true') return reply.status(400).send({ erreur: 'include sans minimal' });
    const results = [...INVENTED_COMPANIES, FOREIGN_COMPANY]
      .filter(
        ({ siren, nom_complet }) =>
          query.q.startsWith(siren) || nom_complet.includes(query.q.toUpperCase()),
      )
      .map((entry) => ({
        tva: null,
        ...entry,
        nom_raison_sociale: entry.nature_juridique === '1000' ? null : entry.nom_complet,
        nom_complet: `${entry.nom_complet} (ENSEIGNE) (SIGLE)`,
      }));
    return { results, total_results: results.length };
  }),
);
const aLookup = (timeoutMs?: number) => officialCompanyLookup({ baseUrl: register.url, timeoutMs });

beforeEach(() => {
  [searches, isOverLimit, register.outage] = [[], false, null];
});
afterAll(() => register.close());

test('a branch has its own address, and the legal name without the trade name', async () => {
  expect(await aLookup().findBySiret(BRANCH)).toEqual(
    ok({
      siret: BRANCH,
      name: 'Exemple Transport',
      address: { street: '8 Quai Fictif', postcode: '69002', city: 'Lyon', country: 'FR' },
      legalForm: 'SAS',
      vatNumber: 'FR11123456782',
      isClosed: false,
    }),
  );
});

test.each([UNKNOWN_SIRET, '12345678200036'])(
  '%s is not found, though its company may be',
  async (siret) => {
    expect(await aLookup().findBySiret(siret)).toEqual(ok(null));
  },
);

test('a sole trader is named without the trade name too', async () => {
  expect(await aLookup().searchByName('karim')).toMatchObject(ok([{ name: 'Karim Exemple' }]));
});

test('an address abroad is not taken for a French one', async () => {
  expect(await aLookup().searchByName('beispiel')).toMatchObject(ok([{ address: null }]));
});

test('a closed company is found by number, and not offered by name', async () => {
  expect(await aLookup().findBySiret('44455566800011')).toMatchObject(ok({ isClosed: true }));
  expect(await aLookup().searchByName('atelier')).toEqual(ok([]));
});

test('what the register masks is null, never the mask', async () => {
  expect(await aLookup().findBySiret('55566677500013')).toMatchObject(
    ok({ name: null, address: null, legalForm: 'EI' }),
  );
});

test('a name travels as text, whatever it holds', async () => {
  await aLookup().searchByName('Exemple & Fils #1 ?page=2');
  expect(searches).toMatchObject([{ q: 'Exemple & Fils #1 ?page=2', etat_administratif: 'A' }]);
});

test.each(OUTAGES)('an outage (%s) is not an answer', async (outage) => {
  register.outage = outage;
  expect(await aLookup(100).findBySiret(BRANCH)).toEqual(err('unavailable'));
});

test('an answer is remembered, and a failure is not', async () => {
  const lookup = aLookup();
  register.outage = 'gateway';
  await lookup.findBySiret(BRANCH);
  register.outage = null;
  await lookup.findBySiret(BRANCH);

  expect(await lookup.findBySiret(BRANCH)).toMatchObject(ok({ siret: BRANCH }));
  expect(searches).toHaveLength(1);
});

test('once told to wait, it stops calling', async () => {
  const lookup = aLookup();
  isOverLimit = true;
  await lookup.findBySiret(BRANCH);

  expect(await lookup.searchByName('exemple')).toEqual(err('unavailable'));
  expect(searches).toHaveLength(1);
});
