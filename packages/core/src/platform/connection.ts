import { z } from 'zod';
import { Instant } from '../calendar/instant';

/** How often the driver files a VAT return. It has no effect under the franchise. */
export const VatReturns = z.enum(
  ['quarterly', 'monthly'],
  'Indiquez le rythme de vos déclarations de TVA.',
);
export type VatReturns = z.infer<typeof VatReturns>;

const Connection = z.object({ connectedAt: Instant, vatReturns: VatReturns });
export type Connection = z.infer<typeof Connection>;

export const PlatformAccess = z.object({
  /** Null where the operator has set up no platform. */
  platformName: z.string().nullable(),
  /** Null unless the driver has opted in. */
  connection: Connection.nullable(),
});
export type PlatformAccess = z.infer<typeof PlatformAccess>;
