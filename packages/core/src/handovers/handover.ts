import { z } from 'zod';
import { Id } from '../identifiers/id';

export const Handover = z.object({ id: Id });
export type Handover = z.infer<typeof Handover>;
