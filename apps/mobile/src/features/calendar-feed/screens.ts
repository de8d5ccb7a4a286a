import { CalendarFeedScreen } from './calendar-feed-screen';

export const calendarFeedScreens = { CalendarFeed: CalendarFeedScreen };
