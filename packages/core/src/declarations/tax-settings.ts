import { z } from 'zod';
import { Id } from '../identifiers/id';

export const TaxSettings = z.object({ id: Id });
export type TaxSettings = z.infer<typeof TaxSettings>;
