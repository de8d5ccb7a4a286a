import { z } from 'zod';
import { code } from '../text/text-fields';

export const MOST_REFERRAL_MONTHS = 7;

/** A driver who skipped the code at sign-up can still enter it this long, until they subscribe. */
export const DAYS_TO_ENTER_A_CODE = 30;

/** No 0, 1, I, L or O, which are mistaken for one another. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

const WRONG_SHAPE = `Un code de parrainage compte ${CODE_LENGTH} lettres ou chiffres.`;
export const ReferralCode = code(WRONG_SHAPE).regex(
  new RegExp(`^[A-Z\\d]{${CODE_LENGTH}}$`),
  WRONG_SHAPE,
);

/** `K7QM-2XWD` */
export const formatReferralCode = (compact: string): string =>
  `${compact.slice(0, CODE_LENGTH / 2)}-${compact.slice(CODE_LENGTH / 2)}`;

export const ReferralStanding = z.object({
  monthsEarned: z.int().min(0).max(MOST_REFERRAL_MONTHS),
  /** Drivers who entered this driver's code and have not yet completed a paid month. */
  pendingReferrals: z.int(),
  /** Whether this driver may still enter someone else's code. */
  codeEntry: z.enum(['open', 'entered', 'closed']),
});
export type ReferralStanding = z.infer<typeof ReferralStanding>;
