import { Id } from '@vtc/core/identifiers/id';
import { z } from 'zod';
import type { TokenKind } from './signer';

/** `sub` is the driver's id. */
export const ACCESS_TOKEN: TokenKind<{ sub: Id }> = {
  purpose: 'access',
  lifetimeMinutes: 30,
  claims: z.object({ sub: Id }),
};
