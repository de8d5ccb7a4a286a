const DIGITS_SPLIT_OUTSIDE_THOUSANDS = /\d\s+(?!\d{3}(?!\d))\d/;

/**
 * Removes the whitespace from a typed number. `45 50` could mean 45.50 or 4,550, so input whose
 * spaces are not thousands separators is returned unchanged, for the caller's parser to reject.
 */
export function compactNumber(typed: string): string {
  return DIGITS_SPLIT_OUTSIDE_THOUSANDS.test(typed) ? typed : typed.replace(/\s/g, '');
}
