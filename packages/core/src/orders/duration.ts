import { err, ok, type Result } from 'neverthrow';
import { compactNumber } from '../text/compact-number';

const HOURS_AND_MINUTES = /^(\d{1,3})(?:h|:)([0-5]\d)(?:min)?$/;
const DECIMAL_HOURS = /^(\d{1,3}(?:[.,](?:0|00|25|5|75))?)(?:h|heures?)?$/;
const MINUTES = /^(\d{1,4})(?:mn|min|minutes)$/;

/**
 * Reads `3`, `2,5`, `2h30` or `90 min`, and answers in minutes. `2,30` is refused: some mean two and
 * a half hours by it, and others two hours and eighteen minutes.
 */
export function parseDuration(typed: string): Result<number, string> {
  const normalizedInput = compactNumber(typed).toLowerCase();
  const [, hours, minutes] =
    HOURS_AND_MINUTES.exec(normalizedInput) ?? DECIMAL_HOURS.exec(normalizedInput) ?? [];
  const total = hours
    ? Number(hours.replace(',', '.')) * 60 + Number(minutes ?? 0)
    : Number(MINUTES.exec(normalizedInput)?.[1]);
  return total > 0 ? ok(total) : err('Saisissez une durée, par exemple 3 h, 2 h 30 ou 45 min.');
}

/** `45 min`, `3 h`, `2 h 30`. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
