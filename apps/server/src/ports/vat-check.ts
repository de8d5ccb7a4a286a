import type { Result } from 'neverthrow';

export interface VatCheck {
  /** Takes a number of the European Union, with its prefix. */
  validate(vatNumber: string): Promise<Result<boolean, 'unavailable'>>;
}
