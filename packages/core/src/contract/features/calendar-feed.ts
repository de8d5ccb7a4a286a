import { z } from 'zod';
import { problemKind } from '../problem-kind';
import { Download, type Routes } from '../route';

/** Its address is null while the feed is off. */
const CalendarFeed = z.object({ url: z.string().nullable() });
export type CalendarFeed = z.infer<typeof CalendarFeed>;

const path = '/v1/calendar-feed';

export const calendarFeedRoutes = {
  getCalendarFeed: {
    method: 'GET',
    path,
    summary: 'The private address of the driver’s calendar.',
    answer: CalendarFeed,
  },
  openCalendarFeed: {
    method: 'POST',
    path,
    summary: 'Give the calendar an address, unless it has one.',
    answer: CalendarFeed,
  },
  revokeCalendarFeed: {
    method: 'DELETE',
    path,
    summary: 'Close the calendar’s address for good.',
    answer: CalendarFeed,
  },
  downloadCalendar: {
    method: 'GET',
    path: '/v1/calendars/:token/courses.ics',
    summary: 'A driver’s recent and coming rides, as iCalendar.',
    access: 'public',
    answer: Download,
  },
} as const satisfies Routes;

export const calendarFeedProblems = {
  calendar_not_found: problemKind(404, 'Ce lien d’agenda n’existe pas, ou a été désactivé.'),
};
