import { isSoleTrader, LegalForm } from '@vtc/core/profile/legal-form';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { ChoiceField } from '../../forms/choice-field';
import { TextField } from '../../forms/text-field';
import { Inline, Stack } from '../../ui/layout';
import type { BusinessFormFields } from './business-form';

const LONG_NAMES: Partial<Record<LegalForm, string>> = {
  ME: 'Micro-entreprise',
  other: 'Autre société',
};
const LEGAL_FORMS = LegalForm.options.map((value) => ({
  value,
  label: LONG_NAMES[value] ?? value,
}));

/** Who the seller is. It asks only what the chosen legal form needs. */
export function BusinessFields(): ReactNode {
  const { control, setValue } = useFormContext<z.input<typeof BusinessFormFields>>();
  const legalForm = LegalForm.safeParse(useWatch({ control, name: 'legalForm' })).data;
  const isCompany = legalForm !== undefined && !isSoleTrader(legalForm);

  // Once hidden, they could no longer be corrected, and would still be printed.
  function dropCompanyMentions(chosen: LegalForm): void {
    if (!isCompany || !isSoleTrader(chosen)) return;
    setValue('shareCapital', '');
    setValue('rcsCity', '');
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="legalForm"
        label="Forme juridique"
        options={LEGAL_FORMS}
        onChosen={dropCompanyMentions}
      />
      <TextField
        control={control}
        name="legalName"
        label={isCompany ? 'Raison sociale' : 'Prénom et nom'}
        kind="name"
      />
      {isCompany && (
        <Inline wrap align="flex-start" gap="md">
          <Stack grow minWidth={130}>
            <TextField control={control} name="shareCapital" label="Capital social" kind="money" />
          </Stack>
          <Stack grow minWidth={130}>
            <TextField control={control} name="rcsCity" label="Ville du RCS" kind="name" />
          </Stack>
        </Inline>
      )}
      <TextField control={control} name="address.street" label="Adresse" />
      <Inline wrap align="flex-start" gap="md">
        <Stack grow minWidth={90}>
          <TextField control={control} name="address.postcode" label="Code postal" kind="digits" />
        </Stack>
        <Stack grow minWidth={170}>
          <TextField control={control} name="address.city" label="Ville" kind="name" />
        </Stack>
      </Inline>
      <TextField control={control} name="phone" label="Téléphone" kind="phone" autoComplete="tel" />
    </>
  );
}
