import { z } from 'zod';
import { Id } from '../identifiers/id';

export const OutsideTakings = z.object({ id: Id });
export type OutsideTakings = z.infer<typeof OutsideTakings>;
