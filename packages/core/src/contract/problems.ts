import { z } from 'zod';
import { accountProblems } from './features/account';
import { calendarFeedProblems } from './features/calendar-feed';
import { clientImportProblems } from './features/client-imports';
import { clientProblems } from './features/clients';
import { creditNoteProblems } from './features/credit-notes';
import { declarationProblems } from './features/declarations';
import { documentProblems } from './features/documents';
import { exportProblems } from './features/exports';
import { flatFareProblems } from './features/flat-fares';
import { handoverProblems } from './features/handovers';
import { invoiceProblems } from './features/invoices';
import { logoProblems } from './features/logo';
import { lookupProblems } from './features/lookups';
import { notificationProblems } from './features/notifications';
import { orderProblems } from './features/orders';
import { partnerProblems } from './features/partners';
import { paymentProblems } from './features/payments';
import { platformProblems } from './features/platform';
import { premiumProblems } from './features/premium';
import { profileProblems } from './features/profile';
import { quoteProblems } from './features/quotes';
import { recoveryProblems } from './features/recovery';
import { referralProblems } from './features/referrals';
import { sendingProblems } from './features/sending';
import { signInProblems } from './features/sign-in';
import { syncProblems } from './features/sync';
import { generalProblems } from './general-problems';
import type { ProblemKind } from './problem-kind';

const PROBLEMS = {
  ...generalProblems,
  ...signInProblems,
  ...syncProblems,
  ...recoveryProblems,
  ...profileProblems,
  ...logoProblems,
  ...accountProblems,
  ...lookupProblems,
  ...clientProblems,
  ...clientImportProblems,
  ...orderProblems,
  ...flatFareProblems,
  ...quoteProblems,
  ...calendarFeedProblems,
  ...invoiceProblems,
  ...creditNoteProblems,
  ...paymentProblems,
  ...documentProblems,
  ...sendingProblems,
  ...exportProblems,
  ...premiumProblems,
  ...referralProblems,
  ...partnerProblems,
  ...handoverProblems,
  ...notificationProblems,
  ...declarationProblems,
  ...platformProblems,
};

export type ProblemCode = keyof typeof PROBLEMS;

export const PROBLEM_CODES = Object.keys(PROBLEMS) as ProblemCode[];

/** Why a rule said no: a stable code, with the facts that its French sentence needs. */
export type Refusal<Code extends ProblemCode = ProblemCode> = Code extends unknown
  ? { code: Code } & Parameters<(typeof PROBLEMS)[Code]['describe']>[0]
  : never;

/** A refusal as it travels and is shown (RFC 9457). `detail` is written for the driver. */
export type Problem = Refusal & { status: number; detail: string };

export const ProblemShape = z.looseObject({
  code: z.string(),
  status: z.int(),
  detail: z.string(),
});

export function isProblem(value: unknown): value is Problem {
  return ProblemShape.safeParse(value).success;
}

export function toProblem(refusal: Refusal): Problem {
  const kind: ProblemKind<unknown> = PROBLEMS[refusal.code];
  return { ...refusal, status: kind.status, detail: kind.describe(refusal) };
}

/** Whether the very same request may succeed later, so that it is kept and sent again. */
export function isPassing({ status, code }: Problem): boolean {
  return status >= 500 || status === 401 || status === 429 || code === 'busy';
}
