import { forgetOldIdempotencyKeys } from '../database/idempotency';
import { forgetEndedRateWindows } from '../security/rate-limits';
import { accountFeature } from './account/feature';
import { calendarFeedFeature } from './calendar-feed/feature';
import { clientImportFeature } from './client-imports/feature';
import { clientFeature } from './clients/feature';
import { creditNoteFeature } from './credit-notes/feature';
import { declarationFeature } from './declarations/feature';
import { documentFeature } from './documents/feature';
import { exportFeature } from './exports/feature';
import type { Feature, Feeds } from './feature';
import { flatFareFeature } from './flat-fares/feature';
import { handoverFeature } from './handovers/feature';
import { invoiceFeature } from './invoices/feature';
import { logoFeature } from './logo/feature';
import { lookupFeature } from './lookups/feature';
import { notificationFeature } from './notifications/feature';
import { orderFeature } from './orders/feature';
import { partnerFeature } from './partners/feature';
import { paymentFeature } from './payments/feature';
import { platformFeature } from './platform/feature';
import { premiumFeature } from './premium/feature';
import { profileFeature } from './profile/feature';
import { quoteFeature } from './quotes/feature';
import { recoveryFeature } from './recovery/feature';
import { referralFeature } from './referrals/feature';
import { sendingFeature } from './sending/feature';
import { signInFeature } from './sign-in/feature';
import { syncFeature } from './sync/feature';

const productFeatures: Feature[] = [
  signInFeature,
  profileFeature,
  logoFeature,
  lookupFeature,
  clientFeature,
  clientImportFeature,
  orderFeature,
  flatFareFeature,
  quoteFeature,
  calendarFeedFeature,
  invoiceFeature,
  creditNoteFeature,
  paymentFeature,
  documentFeature,
  sendingFeature,
  exportFeature,
  premiumFeature,
  referralFeature,
  partnerFeature,
  handoverFeature,
  notificationFeature,
  declarationFeature,
  platformFeature,
  recoveryFeature,
];

const feeds: Feeds = Object.assign({}, ...productFeatures.map((feature) => feature.feeds));

export const features: Feature[] = [
  ...productFeatures,
  syncFeature(feeds),
  accountFeature(feeds),
  { sweeps: [forgetOldIdempotencyKeys, forgetEndedRateWindows] },
];
