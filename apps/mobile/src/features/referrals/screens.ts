import { ReferralScreen } from './referral-screen';

export const referralScreens = { Referral: ReferralScreen };
