import { uniq } from 'es-toolkit/array/uniq';
import type { CalendarDay } from '../calendar/calendar-day';
import { type Dated, inForceOn } from '../law/dated';
import type { VatRate } from './vat-rate';

interface TerritoryRates {
  /** For a route agreed beforehand, or a price tied to distance. */
  transport: VatRate;
  standard: VatRate;
}

const MAINLAND: Dated<TerritoryRates> = [
  { since: '2014-01-01', transport: 10_00, standard: 20_00, source: 'CGI 278, 279 b quater' },
];
const CORSICA: Dated<TerritoryRates> = [
  { since: '2014-01-01', transport: 2_10, standard: 20_00, source: 'CGI 278, 297 I-1-2°' },
];
const ANTILLES_AND_REUNION: Dated<TerritoryRates> = [
  { since: '2014-01-01', transport: 2_10, standard: 8_50, source: 'CGI 296' },
];
const GUYANE_AND_MAYOTTE: Dated<TerritoryRates> = [
  { since: '2014-01-01', transport: 0, standard: 0, source: 'CGI 294-1' },
];

/** Guyane and Mayotte have no VAT, and so no franchise, e-invoicing or e-reporting. */
export const isWithoutVat = (postcode: string): boolean => /^97[36]/.test(postcode);

function ratesOfPostcode(postcode: string): Dated<TerritoryRates> {
  if (/^97[124]/.test(postcode)) return ANTILLES_AND_REUNION;
  if (isWithoutVat(postcode)) return GUYANE_AND_MAYOTTE;
  return postcode.startsWith('20') ? CORSICA : MAINLAND;
}

/** Both rates are zero where VAT does not apply at all. */
export function territoryRatesOn(postcode: string, day: CalendarDay): TerritoryRates {
  return inForceOn(ratesOfPostcode(postcode), day);
}

/** What a driver based at this postcode chooses from, lowest first. */
export function vatRatesOffered(postcode: string, day: CalendarDay): VatRate[] {
  const { transport, standard } = territoryRatesOn(postcode, day);
  return uniq<VatRate>([0, transport, standard]);
}
