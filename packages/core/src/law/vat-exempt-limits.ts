import { type Cents, cents } from '../money/cents';
import type { Dated } from './dated';

/** HT, for services. Past `base`, VAT starts on the next 1 January; past `upper`, on that very day. */
export const VAT_EXEMPT_LIMITS: Dated<{ base: Cents; upper: Cents }> = [
  {
    since: '2025-01-01',
    base: cents(37_500_00),
    upper: cents(41_250_00),
    source: 'CGI 293 B; service-public F21746',
  },
];
