import { accountRoutes } from './features/account';
import { calendarFeedRoutes } from './features/calendar-feed';
import { clientImportRoutes } from './features/client-imports';
import { clientRoutes } from './features/clients';
import { creditNoteRoutes } from './features/credit-notes';
import { declarationRoutes } from './features/declarations';
import { documentRoutes } from './features/documents';
import { exportRoutes } from './features/exports';
import { flatFareRoutes } from './features/flat-fares';
import { handoverRoutes } from './features/handovers';
import { invoiceRoutes } from './features/invoices';
import { logoRoutes } from './features/logo';
import { lookupRoutes } from './features/lookups';
import { notificationRoutes } from './features/notifications';
import { orderRoutes } from './features/orders';
import { partnerRoutes } from './features/partners';
import { paymentRoutes } from './features/payments';
import { platformRoutes } from './features/platform';
import { premiumRoutes } from './features/premium';
import { profileRoutes } from './features/profile';
import { quoteRoutes } from './features/quotes';
import { recoveryRoutes } from './features/recovery';
import { referralRoutes } from './features/referrals';
import { sendingRoutes } from './features/sending';
import { signInRoutes } from './features/sign-in';
import { syncRoutes } from './features/sync';

/** The whole API, by operation name. */
export const routes = {
  ...signInRoutes,
  ...syncRoutes,
  ...recoveryRoutes,
  ...profileRoutes,
  ...logoRoutes,
  ...accountRoutes,
  ...lookupRoutes,
  ...clientRoutes,
  ...clientImportRoutes,
  ...orderRoutes,
  ...flatFareRoutes,
  ...quoteRoutes,
  ...calendarFeedRoutes,
  ...invoiceRoutes,
  ...creditNoteRoutes,
  ...paymentRoutes,
  ...documentRoutes,
  ...sendingRoutes,
  ...exportRoutes,
  ...premiumRoutes,
  ...referralRoutes,
  ...partnerRoutes,
  ...handoverRoutes,
  ...notificationRoutes,
  ...declarationRoutes,
  ...platformRoutes,
};
