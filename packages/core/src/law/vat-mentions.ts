import type { CalendarDay } from '../calendar/calendar-day';
import { isWithoutVat } from '../vat/territory-rates';
import { type Dated, inForceOn } from './dated';
import type { Wording } from './wording';

export interface VatExemption extends Wording {
  ground: 'franchise' | 'territory';
}

const FRANCHISE: Dated<Wording> = [
  {
    since: '2014-01-01',
    fr: 'TVA non applicable, article 293 B du CGI',
    en: 'VAT not applicable, article 293 B of the French tax code',
    source: 'CGI 293 E',
  },
  {
    since: '2027-01-01',
    fr: 'TVA non applicable, article 293 B du CGI (article L. 233-3 du CIBS)',
    en: 'VAT not applicable, article 293 B of the French tax code',
    source: 'CIBS L. 233-3; the CGI wording is accepted until 2028-06-30',
  },
  {
    since: '2028-07-01',
    fr: 'TVA non applicable, article L. 233-3 du CIBS',
    en: 'VAT not applicable, article L. 233-3 of the French code of taxes on goods and services',
    source: 'CIBS L. 233-3',
  },
];

const GUYANE_AND_MAYOTTE: Dated<Wording> = [
  {
    since: '2014-01-01',
    fr: 'TVA non applicable en Guyane et à Mayotte (article 294 du CGI)',
    en: 'VAT not applicable in French Guiana and Mayotte',
    source: 'CGI 294-1',
  },
];

/** Why a seller at this postcode charges no VAT. */
export function vatExemptionOn(day: CalendarDay, postcode: string): VatExemption {
  const ground = isWithoutVat(postcode) ? 'territory' : 'franchise';
  const { fr, en } = inForceOn(ground === 'territory' ? GUYANE_AND_MAYOTTE : FRANCHISE, day);
  return { ground, fr, en };
}

/** CGI annex II, 242 nonies A I-11° bis. */
export const VAT_ON_DEBITS: Wording = {
  fr: 'Option pour le paiement de la taxe d’après les débits',
  en: 'VAT falls due on invoicing',
};

/** CGI annex II, 242 nonies A I-8° bis. */
export const OPERATION_CATEGORY: Wording = {
  fr: 'Catégorie de l’opération : prestations de services',
  en: 'Type of transaction: supply of services',
};
