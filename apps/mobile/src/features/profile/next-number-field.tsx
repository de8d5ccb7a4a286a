import { NextInvoiceNumber } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '../../forms/text-field';
import { typedWholeNumber } from '../../forms/typed-values';

export const NextNumberForm = z.object({
  nextInvoiceNumber: typedWholeNumber(NextInvoiceNumber),
});

export function NextNumberField(): ReactNode {
  const { control } = useFormContext<z.input<typeof NextNumberForm>>();
  const hint =
    'Si un autre outil a déjà émis 123 factures cette année, indiquez 124. Ce choix devient définitif dès votre première facture.';
  return (
    <TextField
      control={control}
      name="nextInvoiceNumber"
      label="Numéro de la prochaine facture"
      hint={hint}
      kind="digits"
    />
  );
}
