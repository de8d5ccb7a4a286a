import { accountScreens } from './account/screens';
import { calendarFeedScreens } from './calendar-feed/screens';
import { clientImportScreens } from './client-imports/screens';
import { ClientsScreen } from './clients/clients-screen';
import { clientScreens } from './clients/screens';
import { creditNoteScreens } from './credit-notes/screens';
import { declarationScreens } from './declarations/screens';
import { documentScreens } from './documents/screens';
import { exportScreens } from './exports/screens';
import { flatFareScreens } from './flat-fares/screens';
import { handoverScreens } from './handovers/screens';
import { HomeScreen } from './home/home-screen';
import { InvoicesScreen } from './invoices/invoices-screen';
import { invoiceScreens } from './invoices/screens';
import { logoScreens } from './logo/screens';
import { MoreScreen } from './more/more-screen';
import { OrdersScreen } from './orders/orders-screen';
import { orderScreens } from './orders/screens';
import { partnerScreens } from './partners/screens';
import { paymentScreens } from './payments/screens';
import { pickupAlertScreens } from './pickup-alerts/screens';
import { platformScreens } from './platform/screens';
import { premiumScreens } from './premium/screens';
import { profileScreens } from './profile/screens';
import { quoteScreens } from './quotes/screens';
import { recoveryScreens } from './recovery/screens';
import { referralScreens } from './referrals/screens';
import { repeatedRideScreens } from './repeated-rides/screens';
import { sendingScreens } from './sending/screens';
import { signInScreens } from './sign-in/screens';
import { syncScreens } from './sync/screens';

export const tabScreens = {
  Home: HomeScreen,
  Orders: OrdersScreen,
  Invoices: InvoicesScreen,
  Clients: ClientsScreen,
  More: MoreScreen,
};

export const screens = {
  ...orderScreens,
  ...clientScreens,
  ...clientImportScreens,
  ...invoiceScreens,
  ...creditNoteScreens,
  ...paymentScreens,
  ...documentScreens,
  ...sendingScreens,
  ...exportScreens,
  ...quoteScreens,
  ...flatFareScreens,
  ...repeatedRideScreens,
  ...calendarFeedScreens,
  ...pickupAlertScreens,
  ...profileScreens,
  ...logoScreens,
  ...accountScreens,
  ...premiumScreens,
  ...referralScreens,
  ...partnerScreens,
  ...handoverScreens,
  ...declarationScreens,
  ...platformScreens,
  ...syncScreens,
  ...recoveryScreens,
  ...signInScreens,
};
