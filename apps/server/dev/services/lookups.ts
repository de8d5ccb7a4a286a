import { err } from 'neverthrow';
import { localCompanyLookup } from '../../src/adapters/company-register/local-company-lookup';
import { officialCompanyLookup } from '../../src/adapters/company-register/official-company-lookup';
import { bundledGeocoder, withBundledFallback } from '../../src/adapters/geocoder/bundled-geocoder';
import { geoplateformeGeocoder } from '../../src/adapters/geocoder/geoplateforme-geocoder';
import { localVatCheck } from '../../src/adapters/vat-check/local-vat-check';
import { viesVatCheck } from '../../src/adapters/vat-check/vies-vat-check';
import { INVENTED_COMPANIES, UNKNOWN_SIRET } from '../../test/stand-ins/invented-companies';
import { controlForm } from '../dev-page';
import type { DevEnvironment, DevService } from '../dev-service';

type LookupService = DevService<'companyLookup' | 'vatCheck' | 'geocoder'>;

function liveLookups({ announce }: DevEnvironment): LookupService {
  return {
    ports: {
      companyLookup: officialCompanyLookup(),
      vatCheck: viesVatCheck({ warn: announce }),
      geocoder: withBundledFallback(geoplateformeGeocoder()),
    },
  };
}

function companiesSection(): string {
  const items = INVENTED_COMPANIES.flatMap(({ nom_complet, siege, matching_etablissements }) =>
    (matching_etablissements ?? [siege]).map(
      ({ siret, adresse }) => `<li><code>${siret}</code> ${nom_complet}, ${adresse}</li>`,
    ),
  );
  return `<h2>Invented companies</h2>
<ul>${items.join('')}<li><code>${UNKNOWN_SIRET}</code> is well formed, and unknown</li></ul>
${controlForm('/dev/lookups/outage', 'Take the register and the VAT check down')}
${controlForm('/dev/lookups/recovery', 'Bring them back')}`;
}

function localLookups(): LookupService {
  const register = localCompanyLookup(INVENTED_COMPANIES);
  const unavailable = err('unavailable' as const);
  let isDown = false;

  return {
    ports: {
      companyLookup: {
        findBySiret: async (siret) => (isDown ? unavailable : register.findBySiret(siret)),
        searchByName: async (text) => (isDown ? unavailable : register.searchByName(text)),
      },
      vatCheck: {
        validate: async (vatNumber) => (isDown ? unavailable : localVatCheck.validate(vatNumber)),
      },
      geocoder: bundledGeocoder,
    },
    mountControls({ http }) {
      for (const event of ['outage', 'recovery']) {
        http.post(`/dev/lookups/${event}`, async () => {
          isDown = event === 'outage';
          return { isDown };
        });
      }
    },
    pageSection: companiesSection,
  };
}

export async function lookupService(environment: DevEnvironment): Promise<LookupService> {
  return environment.live ? liveLookups(environment) : localLookups();
}
