import { APP_NAME } from '@vtc/core/app-name';
import { eq } from 'drizzle-orm';
import { ICalCalendar } from 'ical-generator';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import { readAs } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import type { ServedFile } from '../../http/handlers';
import { rideEvents } from './ride-events';
import { calendarFeeds } from './tables';

const REFRESH_SECONDS = 60 * 60;

export async function downloadCalendar(context: Context, token: string): Outcome<ServedFile> {
  const [feed] = await context.db
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds.token, token));
  const read = feed && (await readAs(context, feed.ownerId));
  if (!read) return err({ code: 'calendar_not_found' });

  const calendar = new ICalCalendar({
    name: `Courses ${APP_NAME}`,
    prodId: { company: APP_NAME, product: 'Courses', language: 'FR' },
    ttl: REFRESH_SECONDS,
    events: await rideEvents(read),
  });
  return ok({ contentType: 'text/calendar; charset=utf-8', content: calendar.toString() });
}
