import { z } from 'zod';
import { Id } from '../identifiers/id';

export const Transmission = z.object({ id: Id });
export type Transmission = z.infer<typeof Transmission>;
