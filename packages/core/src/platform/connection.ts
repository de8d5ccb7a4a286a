import { z } from 'zod';
import { Instant } from '../calendar/instant';

/** How often the driver files a VAT return. It has no effect under the franchise. */
export const VatReturns = z.enum(
  ['quarterly', 'monthly'],
  'Indiquez le rythme de vos déclarations de TVA.',
);
export type VatReturns = z.infer<typeof VatReturns>;

export const PlatformAccess = z.object({
  /** Null where the operator has set up no platform. */
  platformName: z.string().nullable(),
  /** Null unless the driver has opted in. */
  connection: z.object({ connectedAt: Instant, vatReturns: VatReturns }).nullable(),
});
export type PlatformAccess = z.infer<typeof PlatformAccess>;
