import { PaywallScreen } from './paywall-screen';
import { SubscriptionScreen } from './subscription-screen';

export const premiumScreens = { Paywall: PaywallScreen, Subscription: SubscriptionScreen };
