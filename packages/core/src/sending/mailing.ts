import { z } from 'zod';
import { Id } from '../identifiers/id';

export const Mailing = z.object({ id: Id });
export type Mailing = z.infer<typeof Mailing>;
