import { createHash, createHmac, webcrypto } from 'node:crypto';
import type { Clock } from '@vtc/core/calendar/clock';
import { addMinutes } from '@vtc/core/calendar/instant';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { z } from 'zod';

// Its 48 bytes fill their base64 text exactly, so no altered character goes unnoticed.
const ALGORITHM = 'HS384';

/** A token signed for one purpose is worthless for any other. */
export interface TokenKind<Claims> {
  purpose: string;
  lifetimeMinutes: number;
  claims: z.ZodType<Claims>;
}

export interface Signer {
  sign<Claims extends object>(kind: TokenKind<Claims>, claims: NoInfer<Claims>): Promise<string>;
  /** Undefined for a token that is altered, expired or of another kind. */
  verify<Claims>(kind: TokenKind<Claims>, token: string): Promise<Claims | undefined>;
  /** A keyed hash, for a secret too short to survive a plain one. */
  digest(secret: string): string;
}

/** The first key signs. The others only verify, so a key can be rotated with nobody signed out. */
export type SigningKeys = readonly [current: string, ...retired: string[]];

const keyIdOf = (key: string): string => createHash('sha256').update(key).digest('hex').slice(0, 8);

function importKey(key: string): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-384' };
  return webcrypto.subtle.importKey('raw', Buffer.from(key), algorithm, false, ['sign', 'verify']);
}

export function createSigner(keys: SigningKeys, clock: Clock): Signer {
  const imported = new Map(keys.map((key) => [keyIdOf(key), importKey(key)]));
  const header = { alg: ALGORITHM, kid: keyIdOf(keys[0]) };
  const keyFor = ({ kid = '' }: { kid?: string }): Promise<webcrypto.CryptoKey> =>
    imported.get(kid) ?? Promise.reject(new errors.JWKSNoMatchingKey());

  return {
    async sign(kind, claims) {
      return new SignJWT({ ...claims, aud: kind.purpose })
        .setProtectedHeader(header)
        .setExpirationTime(new Date(addMinutes(clock.now(), kind.lifetimeMinutes)))
        .sign(await keyFor(header));
    },
    async verify(kind, token) {
      try {
        const { payload } = await jwtVerify(token, keyFor, {
          algorithms: [ALGORITHM],
          audience: kind.purpose,
          currentDate: new Date(clock.now()),
        });
        return kind.claims.parse(payload);
      } catch (fault) {
        if (fault instanceof errors.JOSEError) return undefined;
        throw fault;
      }
    },
    digest: (secret) => createHmac('sha256', keys[0]).update(secret).digest('hex'),
  };
}
