import { z } from 'zod';
import { Siret } from '../../identifiers/siret';
import { VatNumber } from '../../identifiers/vat-number';
import { Company } from '../../lookups/company';
import { Place, PlaceSuggestion, RoadDistance } from '../../lookups/place';
import { line } from '../../text/text-fields';
import { LIMITS } from '../limits';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

export const SHORTEST_SEARCH = 3;

const Search = z.object({
  text: line(LIMITS.address).min(SHORTEST_SEARCH, 'Saisissez au moins 3 caractères.'),
});

export const lookupRoutes = {
  findCompany: {
    method: 'GET',
    path: '/v1/lookups/company',
    summary: 'What the public register says of a SIRET.',
    query: z.object({ siret: Siret }),
    answer: Company,
  },
  searchCompanies: {
    method: 'GET',
    path: '/v1/lookups/companies',
    summary: 'Active companies by name, best match first.',
    query: Search,
    answer: z.object({ companies: z.array(Company) }),
  },
  checkVatNumber: {
    method: 'GET',
    path: '/v1/lookups/vat-number',
    summary: 'Whether VIES knows a VAT number. Null when it cannot say.',
    query: z.object({ vatNumber: VatNumber }),
    answer: z.object({ valid: z.boolean().nullable() }),
  },
  suggestPlaces: {
    method: 'GET',
    path: '/v1/lookups/places',
    summary: 'Addresses, stations, airports and towns for what has been typed so far.',
    query: Search,
    answer: z.object({ places: z.array(PlaceSuggestion) }),
  },
  measureRoute: {
    method: 'POST',
    path: '/v1/lookups/road-distance',
    summary: 'The distance by road through the given places, in order. Saves nothing.',
    body: z.object({
      places: z
        .array(Place)
        .min(2)
        .max(LIMITS.stopsPerOrder + 2),
    }),
    answer: RoadDistance,
  },
} as const satisfies Routes;

export const lookupProblems = {
  siret_not_found: problemKind(422, 'SIRET introuvable'),
  route_not_found: problemKind(422, 'Itinéraire introuvable : saisissez la distance.'),
  lookup_unavailable: problemKind(503, 'Vérification indisponible'),
};
