import { Price } from '@vtc/core/money/price';
import { LegalForm } from '@vtc/core/profile/legal-form';
import { ProfileFields } from '@vtc/core/profile/profile';
import { orNull } from '@vtc/core/text/text-fields';
import { z } from 'zod';
import { typedAmount } from '../../forms/typed-values';

export const BusinessFormFields = ProfileFields.pick({
  legalName: true,
  rcsCity: true,
  address: true,
  phone: true,
}).extend({
  legalForm: z.string().pipe(LegalForm),
  shareCapital: orNull(typedAmount(Price)),
});
