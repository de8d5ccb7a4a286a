import { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { Instant } from '@vtc/core/calendar/instant';
import { instantAt, type TimeZone } from '@vtc/core/calendar/time-zone';
import type { Cents } from '@vtc/core/money/cents';
import { formatDecimal } from '@vtc/core/money/format-money';
import { parseAmount } from '@vtc/core/money/parse-amount';
import { compactNumber } from '@vtc/core/text/compact-number';
import type { Result } from 'neverthrow';
import { z } from 'zod';

function refuse(check: z.RefinementCtx, message: string): never {
  check.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** A field that holds text: `parse` reads it, then the contract's own `rule` judges the number. */
export function typedNumber<Value>(
  parse: (typed: string) => Result<number, string>,
  rule: z.core.$ZodType<Value, number>,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((typed, check) => parse(typed).match(Number, (message) => refuse(check, message)))
    .pipe(rule);
}

/** For a money field: `typedAmount(Price)`, or `orNull(typedAmount(Price))`. */
export const typedAmount = (rule: z.core.$ZodType<Cents, number>): z.ZodType<Cents, string> =>
  typedNumber(parseAmount, rule);

export function typedWholeNumber(rule: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => Number(compactNumber(typed) || Number.NaN))
    .pipe(rule);
}

/** The text that a money field starts with. */
export const amountAsTyped = (amount: Cents | null | undefined): string =>
  amount == null ? '' : formatDecimal(amount);

/** For a `MomentField`, which starts with `wallTimeAt(...)`. */
export function pickedMoment(zone: TimeZone): z.ZodType<Instant, { day: string; time: string }> {
  const skipped = 'Cette heure n’existe pas cette nuit-là\u00a0: on passe de 02:00 à 03:00.';
  return z
    .object({ day: CalendarDay, time: z.iso.time({ precision: -1 }) })
    .transform((wallTime, check) => instantAt(wallTime, zone) ?? refuse(check, skipped));
}
