import { routes } from '@vtc/core/contract/routes';
import { Siret } from '@vtc/core/identifiers/siret';
import type { Company } from '@vtc/core/lookups/company';
import { useServerQuery } from '../../data/use-server-query';

export type CompanySearch =
  | { status: 'idle' | 'searching' | 'notFound' | 'unavailable'; company?: undefined }
  | { status: 'found'; company: Company };

/** Asks the register as soon as what is typed makes a valid SIRET. */
export function useCompany(typedSiret: string): CompanySearch {
  const siret = Siret.safeParse(typedSiret).data;
  const { data, error } = useServerQuery(routes.findCompany, siret ? { query: { siret } } : null);

  if (!siret) return { status: 'idle' };
  if (data) return { status: 'found', company: data };
  if (!error) return { status: 'searching' };
  return { status: error.code === 'siret_not_found' ? 'notFound' : 'unavailable' };
}
