import { isEuropeanVatNumber } from '@vtc/core/identifiers/vat-number';
import type { VatCheck } from '../../ports/vat-check';

/** Null when nobody can say: the service is down, or the number is from outside the Union. */
export async function checkVatNumber(
  vatCheck: VatCheck,
  vatNumber: string,
): Promise<boolean | null> {
  if (!isEuropeanVatNumber(vatNumber)) return null;
  return (await vatCheck.validate(vatNumber)).unwrapOr(null);
}
