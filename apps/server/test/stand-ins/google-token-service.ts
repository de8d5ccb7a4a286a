import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { type Clock, systemClock } from '@vtc/core/calendar/clock';
import type { FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { startLocalService } from '../support/local-service';

const CLIENT_EMAIL = 'server@exemple.iam.gserviceaccount.example';

/** Google's OAuth token endpoint, and the one service account that it knows. */
export async function startGoogleTokenService(clock: Clock = systemClock) {
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const scopes = new Map<string, unknown>();
  let grants = 0;

  const service = await startLocalService((http) => {
    http.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_, form, done) => done(null, Object.fromEntries(new URLSearchParams(form))),
    );
    http.post('/token', async ({ body }, reply) => {
      if (body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer')
        return reply.status(400).send({ error: 'unsupported_grant_type' });
      const assertion = await jwtVerify(body.assertion, keys.publicKey, {
        algorithms: ['RS256'],
        issuer: CLIENT_EMAIL,
        audience: `${service.url}/token`,
        requiredClaims: ['scope', 'iat', 'exp'],
        currentDate: new Date(clock.now()),
      }).catch(() => undefined);
      if (!assertion)
        return reply.status(400).send({ error: 'invalid_grant', error_description: 'Invalid JWT' });

      const token = `ya29.${randomUUID()}`;
      scopes.set(`Bearer ${token}`, assertion.payload.scope);
      grants += 1;
      return { access_token: token, expires_in: 3599, token_type: 'Bearer' };
    });
  });

  return Object.assign(service, {
    account: {
      clientEmail: CLIENT_EMAIL,
      privateKey: String(keys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
      tokenUrl: `${service.url}/token`,
    },
    /** Whether a request to another Google service bears a live token for that scope. */
    authorizes: ({ headers }: FastifyRequest, scope: string) =>
      scopes.get(headers.authorization ?? '') === scope,
    revokeTokens: () => scopes.clear(),
    grantCount: () => grants,
  });
}
