import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { enterReferralCode } from './enter-referral-code';
import { getReferralCode } from './get-referral-code';
import { getReferralStanding } from './get-referral-standing';
import { rewardReferrals } from './reward-referrals';

export const referralFeature: Feature = {
  handlers: [
    onRead(routes.getReferralStanding, async (read) => ok(await getReferralStanding(read))),
    onWrite(routes.getReferralCode, async (write) => ok({ code: await getReferralCode(write) })),
    onWrite(routes.enterReferralCode, (write, { body }) => enterReferralCode(write, body.code), {
      rateLimit: 'referralCodesPerDriver',
    }),
  ],
  sweeps: [rewardReferrals],
};
