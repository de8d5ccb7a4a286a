import { Language } from '@vtc/core/clients/client';
import type { ClientCategory } from '@vtc/core/clients/client-category';
import { SCHEDULE_IN_WORDS } from '@vtc/core/sending/reminder-schedule';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { CheckField, ChoiceField } from '../../../forms/choice-field';
import { CountryField } from '../../../forms/country-field';
import { TextField } from '../../../forms/text-field';
import { Choice } from '../../../ui/choice';
import { Fold } from '../../../ui/fold';
import { Inline, Stack } from '../../../ui/layout';
import { CATEGORY_LABELS, LANGUAGE_LABELS, paymentTermsLabel } from '../client-wording';
import type { TypedClient } from './client-form';

const CATEGORIES = ['consumer', 'frenchBusiness', 'foreignBusiness'] as const;
const USUAL_PAYMENT_TERMS = [0, 15, 30];

export function CategoryField(): ReactNode {
  const { control, getValues, setValue } = useFormContext<TypedClient>();

  // The country is what makes a company foreign, so the two change together.
  function choose(category: ClientCategory): void {
    setValue('category', category);
    const country = getValues('address.country');
    if (category === 'foreignBusiness')
      setValue('address.country', country === 'FR' ? '' : country);
    else if (category === 'frenchBusiness' || !country) setValue('address.country', 'FR');
  }

  return (
    <Choice
      label="Type de client"
      options={CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }))}
      value={useWatch({ control, name: 'category' })}
      onChange={choose}
    />
  );
}

export function AddressFields(): ReactNode {
  const { control, getValues } = useFormContext<TypedClient>();
  const [category, country] = useWatch({ control, name: ['category', 'address.country'] });
  const { errors } = useFormState({ control });
  const fields = (
    <>
      {category !== 'frenchBusiness' && (
        <CountryField control={control} name="address.country" label="Pays" />
      )}
      <TextField control={control} name="address.street" label="Adresse" />
      <Inline align="flex-start" gap="md" wrap>
        <Stack grow minWidth={90}>
          <TextField
            control={control}
            name="address.postcode"
            label="Code postal"
            kind={country === 'FR' ? 'digits' : 'code'}
          />
        </Stack>
        <Stack grow minWidth={170}>
          <TextField control={control} name="address.city" label="Ville" kind="name" />
        </Stack>
      </Inline>
    </>
  );

  if (category !== 'consumer') return fields;
  return (
    <Fold
      title="Adresse postale"
      startsOpen={getValues('address.street') !== ''}
      mustShow={Boolean(errors.address)}
    >
      {fields}
    </Fold>
  );
}

export function BillingFields(): ReactNode {
  const { control } = useFormContext<TypedClient>();
  const { errors } = useFormState({ control });
  const terms = uniq([...USUAL_PAYMENT_TERMS, useWatch({ control, name: 'paymentTermsDays' })]);
  return (
    <Fold title="Facturation et langue" mustShow={Boolean(errors.billingEmail)}>
      <TextField
        control={control}
        name="billingEmail"
        label="E-mail de facturation"
        kind="email"
        hint="Si les factures vont à une autre adresse."
      />
      <ChoiceField
        control={control}
        name="paymentTermsDays"
        label="Délai de paiement"
        options={terms.map((value) => ({ value, label: paymentTermsLabel(value) }))}
      />
      <CheckField
        control={control}
        name="remindsAutomatically"
        label="Relances automatiques"
        hint={SCHEDULE_IN_WORDS}
      />
      <ChoiceField
        control={control}
        name="language"
        label="Langue des documents"
        options={Language.options.map((value) => ({ value, label: LANGUAGE_LABELS[value] }))}
      />
    </Fold>
  );
}
