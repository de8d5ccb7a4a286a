import { z } from 'zod';
import { Email } from '../identifiers/email';
import { Id } from '../identifiers/id';

export const Invitation = z.object({ id: Id, email: Email });
export type Invitation = z.infer<typeof Invitation>;

/** As one of its two drivers sees it: every detail is the other's. */
export const Partnership = z.object({
  id: Id,
  status: z.enum(['invited', 'active', 'removed']),
  invitedBy: z.enum(['me', 'partner']),
  partnerId: Id,
  email: z.string(),
  /** Null until the partner has invited or accepted: an e-mail address alone reveals nothing. */
  business: z
    .object({ name: z.string(), phone: z.string(), vtcRegistration: z.string().nullable() })
    .nullable(),
});
export type Partnership = z.infer<typeof Partnership>;
