import { z } from 'zod';
import { Email } from '../../identifiers/email';
import { Id } from '../../identifiers/id';
import { code } from '../../text/text-fields';
import { problemKind } from '../problem-kind';
import { Done, type Routes } from '../route';

const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string(), driverId: Id });
export type Tokens = z.infer<typeof Tokens>;

const SIX_DIGITS = 'Saisissez les 6 chiffres reçus par e-mail.';
const RefreshToken = z.object({ refreshToken: z.string().max(1_000) });

export const signInRoutes = {
  sendSignInCode: {
    method: 'POST',
    path: '/v1/auth/codes',
    summary: 'E-mail a sign-in code. The answer is the same whether or not the account exists.',
    access: 'public',
    body: z.object({ email: Email }),
    answer: Done,
  },
  signIn: {
    method: 'POST',
    path: '/v1/auth/tokens',
    summary: 'Exchange a sign-in code for tokens. A first sign-in creates the account.',
    access: 'public',
    body: z.object({ email: Email, code: code(SIX_DIGITS).regex(/^\d{6}$/, SIX_DIGITS) }),
    answer: Tokens,
  },
  refreshTokens: {
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Exchange a refresh token for new tokens. It can be repeated after a lost reply.',
    access: 'public',
    body: RefreshToken,
    answer: Tokens,
  },
  signOut: {
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'End the session that a refresh token belongs to.',
    access: 'public',
    body: RefreshToken,
    answer: Done,
  },
} as const satisfies Routes;

export const signInProblems = {
  email_refused: problemKind(422, 'Cette adresse ne reçoit pas nos e-mails. Vérifiez-la.'),
  wrong_code: problemKind(401, 'Ce code est incorrect. Vérifiez le dernier e-mail reçu.'),
  code_expired: problemKind(401, 'Ce code n’est plus valable. Demandez-en un nouveau.'),
};
