import type { Refusal } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { err, ok } from 'neverthrow';
import { onRead } from '../../http/handlers';
import type { Feature } from '../feature';
import { checkVatNumber } from './check-vat-number';
import { measureRoute } from './measure-route';

const unavailable = (): Refusal => ({ code: 'lookup_unavailable' });

const handlers = [
  onRead(routes.findCompany, async (_, { query }, { companyLookup }) => {
    const found = await companyLookup.findBySiret(query.siret);
    if (found.isErr()) return err(unavailable());
    return found.value ? ok(found.value) : err({ code: 'siret_not_found' });
  }),
  onRead(routes.searchCompanies, async (_, { query }, { companyLookup }) => {
    const found = await companyLookup.searchByName(query.text);
    return found.map((companies) => ({ companies })).mapErr(unavailable);
  }),
  onRead(routes.checkVatNumber, async (_, { query }, { vatCheck }) =>
    ok({ valid: await checkVatNumber(vatCheck, query.vatNumber) }),
  ),
  onRead(routes.suggestPlaces, async (_, { query }, { geocoder }) => {
    const suggested = await geocoder.suggest(query.text);
    return suggested.map((places) => ({ places })).mapErr(unavailable);
  }),
  onRead(routes.measureRoute, (_, { body }, { geocoder }) => measureRoute(geocoder, body.places)),
];

export const lookupFeature: Feature = {
  handlers: handlers.map((handler) => ({ ...handler, rateLimit: 'lookupsPerDriver' })),
};
