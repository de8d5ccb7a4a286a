import { z } from 'zod';
import { Id } from '../identifiers/id';

export const Quote = z.object({ id: Id });
export type Quote = z.infer<typeof Quote>;
