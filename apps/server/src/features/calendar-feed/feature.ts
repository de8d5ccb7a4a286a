import { routes } from '@vtc/core/contract/routes';
import { onPublic, onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { downloadCalendar } from './download-calendar';
import { getCalendarFeed, openCalendarFeed, revokeCalendarFeed } from './feed-address';

export const calendarFeedFeature: Feature = {
  handlers: [
    onRead(routes.getCalendarFeed, (read, _, context) => getCalendarFeed(read, context)),
    onWrite(routes.openCalendarFeed, (write, _, context) => openCalendarFeed(write, context)),
    onWrite(routes.revokeCalendarFeed, revokeCalendarFeed),
    onPublic(routes.downloadCalendar, (context, { params }) =>
      downloadCalendar(context, params.token),
    ),
  ],
};
