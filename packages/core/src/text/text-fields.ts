import { z } from 'zod';
import { cleanLine, cleanParagraphs } from './clean-text';

const REQUIRED = 'Ce champ est obligatoire.';

function text(clean: (typed: string) => string, maxLength: number, missing: string): z.ZodString {
  return z
    .string(missing)
    .overwrite(clean)
    .min(1, { abort: true, error: missing })
    .max(maxLength, `Ce texte est limité à ${maxLength} caractères.`);
}

/** One line typed or pasted by a person, cleaned. */
export const line = (maxLength: number, missing = REQUIRED): z.ZodString =>
  text(cleanLine, maxLength, missing);

export const paragraphs = (maxLength: number, missing = REQUIRED): z.ZodString =>
  text(cleanParagraphs, maxLength, missing);

/** A code as people write it, with spaces, dots or dashes and in either case; kept compact. */
export const code = (missing: string): z.ZodString =>
  text(
    (typed) =>
      cleanLine(typed)
        .replace(/[\s.-]/g, '')
        .toUpperCase(),
    64,
    missing,
  );

type OrNull<Field extends z.ZodType> = z.ZodType<z.output<Field> | null, z.input<Field> | null>;

/** A field that may be left blank. Blank text and null both mean "none", and are kept as null. */
export function orNull<Field extends z.ZodType>(field: Field): OrNull<Field> {
  return z.preprocess(
    (value: z.input<Field> | null) =>
      typeof value === 'string' && cleanLine(value) === '' ? null : value,
    field.nullable(),
  );
}
