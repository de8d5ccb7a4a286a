import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { type LifecycleEvent, standingAfter } from '@vtc/core/platform/lifecycle';
import { eq, gte, inArray, sql } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import type { Sweep } from '../../jobs/job';
import { type DriverTurn, platformSweep } from './driver-turns';
import { recordProgress } from './record-progress';
import { lifecycleWatches, transmissions } from './tables';

const WATCH_MINUTES = 90 * 24 * 60;
/** A platform may list an event a little after the time that it bears. */
const OVERLAP_MINUTES = 10;

export async function watchLifecycle(write: DriverWrite, depositedAt: Instant): Promise<void> {
  const until = addMinutes(write.now, WATCH_MINUTES);
  await write.db
    .insert(lifecycleWatches)
    .values({ ownerId: write.driver.id, readUpTo: depositedAt, until })
    .onConflictDoUpdate({
      target: lifecycleWatches.ownerId,
      // The buyer may have answered before the deposit was known here.
      set: { until, readUpTo: sql`least(${lifecycleWatches.readUpTo}, ${depositedAt})` },
    });
}

async function applyEvents(write: DriverWrite, events: LifecycleEvent[]): Promise<void> {
  const numbers = events.map(({ documentNumber }) => documentNumber);
  const documents = await write.db
    .select()
    .from(transmissions)
    .where(owned(write, transmissions, inArray(transmissions.name, numbers)));
  for (const document of documents) {
    const standing = standingAfter(
      document,
      events.filter(({ documentNumber }) => documentNumber === document.name),
    );
    const isNews = standing.status !== document.status || standing.reason !== document.reason;
    if (isNews) await recordProgress(write, document, standing);
  }
}

async function readEvents({ context, read, session, write: locked }: DriverTurn): Promise<void> {
  const [watch] = await read.db
    .select()
    .from(lifecycleWatches)
    .where(owned(read, lifecycleWatches));
  if (!watch) return;
  const response = await session.eventsAfter(addMinutes(watch.readUpTo, -OVERLAP_MINUTES));
  if (response.isErr()) {
    const details = { driverId: read.driver.id, code: response.error.code };
    context.log.warn(details, 'failed to read invoice lifecycle events');
    return;
  }
  const events = response.value;
  const latest = events.at(-1);
  if (!latest) return;

  await locked(async (write) => {
    await applyEvents(write, events);
    const wasNotRewound = eq(lifecycleWatches.readUpTo, watch.readUpTo);
    await write.db
      .update(lifecycleWatches)
      .set({ readUpTo: latest.at })
      .where(owned(write, lifecycleWatches, wasNotRewound));
  });
}

export const followLifecycle: Sweep = platformSweep({
  name: 'follow-invoice-lifecycle',
  every: 'hour',
  driversDue: ({ db, clock }) =>
    db
      .select({ ownerId: lifecycleWatches.ownerId })
      .from(lifecycleWatches)
      .where(gte(lifecycleWatches.until, clock.now())),
  serve: readEvents,
});
