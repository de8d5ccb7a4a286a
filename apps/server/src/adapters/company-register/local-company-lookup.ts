import { matchesWords } from '@vtc/core/text/matches-words';
import { searchWords } from '@vtc/core/text/search-words';
import { compact } from 'es-toolkit';
import { ok } from 'neverthrow';
import { z } from 'zod';
import type { CompanyLookup } from '../../ports/company-lookup';
import { establishmentsOf, firstOpenEstablishment, RegisterEntry } from './register-entry';

const MOST_RESULTS = 10;

/** Looks companies up in a list of records in the official search's format. */
export function localCompanyLookup(dataSet: unknown): CompanyLookup {
  const entries = z.array(RegisterEntry).parse(dataSet);
  const bySiret = new Map(
    entries.flatMap(establishmentsOf).map((company) => [company.siret, company]),
  );

  return {
    findBySiret: async (siret) => ok(bySiret.get(siret) ?? null),
    async searchByName(text) {
      const typed = searchWords(text);
      const found = entries.filter(
        ({ siren, nom_complet }) =>
          siren === typed.join('') || matchesWords(typed, searchWords(nom_complet ?? '')),
      );
      return ok(compact(found.map(firstOpenEstablishment)).slice(0, MOST_RESULTS));
    },
  };
}
