import { err, ok, type Result } from 'neverthrow';
import { compactNumber } from '../text/compact-number';

const KILOMETERS = /^(\d{0,5})(?:[.,](\d{0,3}))?$/;

/** Reads kilometres as people type them (`18`, `18,25 km`, `18.250`) and answers in metres. */
export function parseDistance(typed: string): Result<number, string> {
  const normalizedInput = compactNumber(typed).replace(/kms?$/i, '');
  const match = KILOMETERS.exec(normalizedInput);
  if (!match || !/\d/.test(normalizedInput))
    return err('Saisissez des kilomètres, par exemple 18,5.');
  const [, kilometers = '', decimals = ''] = match;
  return ok(Number(kilometers + decimals.padEnd(3, '0')));
}

/** `18,25` */
export const formatKilometers = (meters: number): string => String(meters / 1000).replace('.', ',');

export const formatDistance = (meters: number): string => `${formatKilometers(meters)} km`;
