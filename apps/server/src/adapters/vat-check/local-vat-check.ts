import { VatNumber } from '@vtc/core/identifiers/vat-number';
import { ok } from 'neverthrow';
import type { VatCheck } from '../../ports/vat-check';

/** Format and checksum alone: it cannot know whether the number was ever given out. */
export const localVatCheck: VatCheck = {
  validate: async (vatNumber) => ok(VatNumber.safeParse(vatNumber).success),
};
