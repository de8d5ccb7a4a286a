import { z } from 'zod';
import { Id } from '../identifiers/id';

export const FlatFare = z.object({ id: Id });
export type FlatFare = z.infer<typeof FlatFare>;
