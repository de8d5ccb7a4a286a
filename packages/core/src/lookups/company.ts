import { z } from 'zod';
import { Address } from '../identifiers/address';

/** One establishment of the public register. What its owner keeps private is null. */
export const Company = z.object({
  siret: z.string(),
  name: z.string().nullable(),
  address: Address.nullable(),
  /** `EI`, `SARL`, `SAS`, `Association`… The register tells no EURL from a SARL, nor SASU from SAS. */
  legalForm: z.string().nullable(),
  vatNumber: z.string().nullable(),
  isClosed: z.boolean(),
});
export type Company = z.infer<typeof Company>;
