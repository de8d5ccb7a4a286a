import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { Instant } from '@vtc/core/calendar/instant';
import { dayAt } from '@vtc/core/calendar/time-zone';
import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from './database';
import { placeholder, prepared } from './prepared';
import { type Driver, drivers } from './tables';

/** One driver's view of the database at one moment. */
export interface DriverRead {
  db: Db;
  driver: Driver;
  now: Instant;
  today: CalendarDay;
}

/** The same inside the write path: `db` is a transaction that holds the driver's lock. */
export interface DriverWrite extends DriverRead {
  readonly locked: true;
}

export function scopeOf(db: Db, driver: Driver, now: Instant): DriverRead {
  return { db, driver, now, today: dayAt(now, driver.timeZone) };
}

const driverById = prepared((db) =>
  db
    .select()
    .from(drivers)
    .where(eq(drivers.id, placeholder('id'))),
);

/** Undefined once the account has been deleted. */
export async function readAs({ db, clock }: Context, id: Id): Promise<DriverRead | undefined> {
  const [driver] = await driverById(db).execute({ id });
  return driver && scopeOf(db, driver, clock.now());
}

/** For reading the legal archive alone, which may have outlived its driver's account. */
export function readArchiveOf({ db, clock }: Context, id: Id): DriverRead {
  return scopeOf(db, { id, timeZone: 'Europe/Paris' } as Driver, clock.now());
}
