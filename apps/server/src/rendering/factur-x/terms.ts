import type { CalendarDay, DayRange } from '@vtc/core/calendar/calendar-day';
import { formatCompactDay } from '@vtc/core/calendar/format-dates';
import type { Cents } from '@vtc/core/money/cents';
import { formatDecimal } from '@vtc/core/money/format-money';
import type { VatRate } from '@vtc/core/vat/vat-rate';
import { element, type Xml, type XmlContent } from '../xml';
import { percentOf, vatCategoryCode } from './codes';

const STANDARD = 'urn:un:unece:uncefact:data:standard';

export function namespacesOf(root: string): Record<string, string> {
  return {
    'xmlns:rsm': `${STANDARD}:${root}:100`,
    'xmlns:ram': `${STANDARD}:ReusableAggregateBusinessInformationEntity:100`,
    'xmlns:qdt': `${STANDARD}:QualifiedDataType:100`,
    'xmlns:udt': `${STANDARD}:UnqualifiedDataType:100`,
  };
}

/** The schema fixes the order of an element's children. */
export const ram = (name: string, ...content: XmlContent[]): Xml => element(`ram:${name}`, content);

export const identifier = (name: string, schemeID: string, value: XmlContent): Xml =>
  element(`ram:${name}`, value, { schemeID });

export const amount = (name: string, value: Cents): Xml => ram(name, formatDecimal(value, '.'));

export const date = (name: string, day: CalendarDay, prefix: 'udt' | 'qdt' = 'udt'): Xml =>
  ram(name, element(`${prefix}:DateTimeString`, formatCompactDay(day), { format: '102' }));

export const period = ({ from, to }: DayRange): Xml =>
  ram('BillingSpecifiedPeriod', date('StartDateTime', from), date('EndDateTime', to));

export const vatCategory = (rate: VatRate): Xml => ram('CategoryCode', vatCategoryCode(rate));

export const vatPercent = (rate: VatRate): Xml => ram('RateApplicablePercent', percentOf(rate));
