import { z } from 'zod';

/** Where a driver stands in a handover. */
export const HandoverRole = z.object({
  side: z.enum(['sender', 'partner']),
  /** The sender keeps the client and bills them; the partner bills the sender. */
  subcontracted: z.boolean(),
});
export type HandoverRole = z.infer<typeof HandoverRole>;
