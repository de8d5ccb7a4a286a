import { z } from 'zod';
import { DAYS_TO_ENTER_A_CODE, ReferralCode, ReferralStanding } from '../../referrals/referral';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

const WithCode = z.object({ code: ReferralCode });

export const referralRoutes = {
  getReferralStanding: {
    method: 'GET',
    path: '/v1/referrals',
    summary: 'The months that the driver has earned, and whether they may still enter a code.',
    answer: ReferralStanding,
  },
  getReferralCode: {
    method: 'GET',
    path: '/v1/referrals/code',
    summary: 'The code that the driver shares. It never changes.',
    access: 'premium',
    answer: WithCode,
  },
  enterReferralCode: {
    method: 'POST',
    path: '/v1/referrals',
    summary: 'Name, by their code, the driver who referred this one.',
    body: WithCode,
    answer: ReferralStanding,
  },
} as const satisfies Routes;

export const referralProblems = {
  referral_code_unknown: problemKind(
    422,
    'Ce code n’existe pas. Vérifiez-le auprès de votre parrain.',
  ),
  own_referral_code: problemKind(422, 'Ce code est le vôtre. Partagez-le avec un confrère.'),
  already_referred: problemKind(422, 'Vous avez déjà saisi un code de parrainage.'),
  referral_too_late: problemKind(
    422,
    `Un code se saisit dans les ${DAYS_TO_ENTER_A_CODE} jours qui suivent l’inscription, avant de s’abonner.`,
  ),
};
