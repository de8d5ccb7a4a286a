import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { CompanyLookup } from '../../ports/company-lookup';
import { readJson } from '../http';
import { cached, type PublicServiceOptions, publicService } from '../public-service';
import { establishmentsOf, firstOpenEstablishment, RegisterEntry } from './register-entry';

const SearchReply = z.object({ results: z.array(RegisterEntry) });

const FIELDS = { minimal: 'true', include: 'siege,matching_etablissements,tva' };

/** The state's company search, which allows 7 calls a second. */
export function officialCompanyLookup({
  baseUrl = 'https://recherche-entreprises.api.gouv.fr',
  timeoutMs,
}: PublicServiceOptions = {}): CompanyLookup {
  const call = publicService({ baseUrl, timeoutMs, callsPerSecond: 5 });

  const search = cached({ hours: 1 }, async (query: Record<string, string>) => {
    const reply = await call('/search', { query: { ...query, ...FIELDS } });
    return reply.andThen((body) => readJson(body, SearchReply)).map(({ results }) => results);
  });

  return {
    async findBySiret(siret) {
      const found = await search({ q: siret });
      return found.map(
        (entries) =>
          entries.flatMap(establishmentsOf).find((company) => company.siret === siret) ?? null,
      );
    },
    async searchByName(text) {
      const found = await search({ q: text, etat_administratif: 'A', per_page: '10' });
      return found.map((entries) => compact(entries.map(firstOpenEstablishment)));
    },
  };
}
