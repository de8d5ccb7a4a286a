import { toNestErrors } from '@hookform/resolvers';
import { IN_FRENCH } from '@vtc/core/contract/check-input';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Reports the first error of each field. `@hookform/resolvers/zod` is not used because Metro resolves
 * it to CommonJS, which adds a second build of react-hook-form to the bundle.
 */
export function createSchemaResolver<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
): Resolver<Typed, unknown, Checked> {
  return (values, _, options) => {
    const result = schema.safeParse(values, IN_FRENCH);
    if (result.success) return { values: result.data, errors: {} };
    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues)
      errorsByPath[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
