import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onPublic } from '../../http/handlers';
import type { Feature } from '../feature';
import { sendSignInCode } from './send-sign-in-code';
import { endSession, forgetExpiredSignIns, refreshSession } from './sessions';
import { signIn } from './sign-in';

export const signInFeature: Feature = {
  handlers: [
    onPublic(routes.sendSignInCode, (context, { body }, address) =>
      sendSignInCode(context, body.email, address),
    ),
    onPublic(routes.signIn, (context, { body }, address) => signIn(context, body, address)),
    onPublic(routes.refreshTokens, (context, { body }) =>
      refreshSession(context, body.refreshToken),
    ),
    onPublic(routes.signOut, async (context, { body }) => {
      await endSession(context, body.refreshToken);
      return ok({});
    }),
  ],
  sweeps: [forgetExpiredSignIns],
};
