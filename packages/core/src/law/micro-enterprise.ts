import { type Cents, cents } from '../money/cents';
import type { Dated } from './dated';

// Rates are in basis points of the HT turnover, for a craft that provides services.

export const MICRO_CEILINGS: Dated<{ ceiling: Cents }> = [
  { since: '2026-01-01', ceiling: cents(83_600_00), source: 'service-public F23267' },
];

export const MICRO_RATES: Dated<{ social: number; training: number; flatIncomeTax: number }> = [
  {
    since: '2026-01-01',
    social: 21_20,
    training: 30,
    flatIncomeTax: 1_70,
    source: 'service-public F36232, F23459, F23267',
  },
];

/** Chosen by the day on which the business started. It replaces the social rate alone. */
export const ACRE_RATES: Dated<{ social: number; furtherQuarters: number }> = [
  { since: '2026-01-01', social: 10_60, furtherQuarters: 3, source: 'URSSAF, modele-social 11.1' },
  { since: '2026-07-01', social: 15_90, furtherQuarters: 3, source: 'service-public F11677' },
];

export const CHAMBER_LEVIES: Dated<{
  rate: number;
  byDepartment: Record<string, number>;
  waivedUpTo: Cents;
}> = [
  {
    since: '2026-01-01',
    rate: 48,
    byDepartment: { 57: 83, 67: 65, 68: 65 },
    waivedUpTo: cents(5_000_00),
    source: 'service-public F37483',
  },
];
