import { err, ok, type Result } from 'neverthrow';
import type { z } from 'zod';
import french from 'zod/v4/locales/fr.js';
import type { Refusal } from './problems';

const MOST_ERRORS = 10;

/** Parsing options under which a rule with no message of its own still answers in French. */
export const IN_FRENCH = { error: french().localeError };

/** `depth` leaves out the start of each field's path: 1 turns `body.siret` into `siret`. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  { depth = 0 } = {},
): Result<z.output<Schema>, Refusal<'invalid_input'>> {
  const checked = schema.safeParse(input, IN_FRENCH);
  if (checked.success) return ok(checked.data);
  const errors = checked.error.issues
    .slice(0, MOST_ERRORS)
    .map(({ path, message }) => ({ field: path.slice(depth).join('.'), message }));
  return err({ code: 'invalid_input', errors });
}
