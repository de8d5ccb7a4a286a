import type { UseQueryResult } from '@tanstack/react-query';
import { type CalendarDay, periodOf, shiftDay } from '@vtc/core/calendar/calendar-day';
import { type FranchiseGauge, franchiseGauge } from '@vtc/core/declarations/franchise-gauge';
import { type CeilingWarning, microCeilingWarning } from '@vtc/core/declarations/micro-ceiling';
import { allCollected } from '@vtc/core/declarations/period-figures';
import { defaultTaxSettings, type TaxSettings } from '@vtc/core/declarations/tax-settings';
import type { Id } from '@vtc/core/identifiers/id';
import { useLocalQuery } from '../../data/use-local-query';
import { findRecord } from '../../sync/collection';
import type { Db } from '../../sync/local-database';
import { useProfile, useToday } from '../profile/use-profile';
import { readRevenue } from './read-revenue';
import { taxSettingsCollection } from './tables';

/** Where a driver stands against the yearly thresholds. */
export interface TaxStanding {
  settings: TaxSettings;
  gauge: FranchiseGauge;
  ceilingWarning: CeilingWarning | null;
}

async function readTaxStanding(db: Db, driverId: Id, today: CalendarDay): Promise<TaxStanding> {
  const settings =
    (await findRecord(db, taxSettingsCollection, driverId)) ?? defaultTaxSettings(driverId);
  const { from, to } = periodOf(today, 'year');
  const collected = allCollected(
    await readRevenue(db, { from: shiftDay(from, { years: -1 }), to }),
  );
  return {
    settings,
    gauge: franchiseGauge(collected, today, settings.startedOn),
    ceilingWarning: microCeilingWarning(collected, today, settings.startedOn),
  };
}

export function useTaxStanding(): UseQueryResult<TaxStanding> {
  const { id } = useProfile();
  const today = useToday();
  return useLocalQuery(['taxStanding', today], (db) => readTaxStanding(db, id, today));
}
