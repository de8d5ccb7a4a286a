import { dayAt, timeZoneOfPostcode } from '@vtc/core/calendar/time-zone';
import { routes } from '@vtc/core/contract/routes';
import { type Siret, sirenOf } from '@vtc/core/identifiers/siret';
import { frenchVatNumberOf } from '@vtc/core/identifiers/vat-number';
import { DEFAULT_CARRIAGE_TERMS } from '@vtc/core/law/default-carriage-terms';
import { ProfileFields } from '@vtc/core/profile/profile';
import { territoryRatesOn } from '@vtc/core/vat/territory-rates';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useNow } from '../../data/use-now';
import { useServerAction } from '../../data/use-server-action';
import { ChoiceField } from '../../forms/choice-field';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { useDraftForm } from '../../forms/use-draft-form';
import { Fold } from '../../ui/fold';
import { FareFields, FareForm } from '../profile/fare-fields';
import { NextNumberField, NextNumberForm } from '../profile/next-number-field';
import { VAT_HINT, vatOptions } from '../profile/vat-options';
import type { Business } from './business-step';

const Billing = ProfileFields.pick({
  vatRate: true,
  vatNumber: true,
  iban: true,
  vtcRegistration: true,
  carriageTerms: true,
})
  .extend(FareForm.shape)
  .extend(NextNumberForm.shape);

interface BillingStepProps {
  seller: Business & { siret: Siret };
  onBack(): void;
}

export function BillingStep({ seller, onBack }: BillingStepProps): ReactNode {
  const { postcode } = seller.address;
  const today = dayAt(useNow(), timeZoneOfPostcode(postcode));
  const form = useDraftForm('onboarding.billing', Billing, {
    vatRate: seller.legalForm === 'ME' ? 0 : territoryRatesOn(postcode, today).transport,
    vatNumber: frenchVatNumberOf(sirenOf(seller.siret)),
    priceBasis: 'net',
    perKmRate: '',
    minFare: '',
    iban: '',
    vtcRegistration: '',
    nextInvoiceNumber: '1',
    carriageTerms: DEFAULT_CARRIAGE_TERMS,
  });
  const save = useServerAction(routes.saveProfile, (billing: z.infer<typeof Billing>) => ({
    body: { ...seller, ...billing, vatNumber: billing.vatRate > 0 ? billing.vatNumber : null },
  }));

  const { control } = form;
  const { errors } = form.formState;
  const chargesVat = form.watch('vatRate') > 0;
  return (
    <FormScreen
      title="Vos factures"
      subtitle="Étape 3 sur 3"
      onBack={onBack}
      form={form}
      action={save}
      submitLabel="Terminer"
    >
      <ChoiceField
        control={control}
        name="vatRate"
        label="TVA sur vos courses"
        hint={VAT_HINT}
        options={vatOptions(postcode, today)}
      />
      {(chargesVat || errors.vatNumber) && (
        <TextField
          control={control}
          name="vatNumber"
          label="Numéro de TVA"
          hint={'Calculé depuis votre SIRET\u00a0: vérifiez-le.'}
          kind="code"
        />
      )}
      <FareFields chargesVat={chargesVat} />
      <TextField
        control={control}
        name="iban"
        label="IBAN"
        hint="Pour que vos clients vous paient par virement."
        kind="code"
      />
      <TextField
        control={control}
        name="vtcRegistration"
        label="Numéro au registre des VTC"
        hint="Vous pouvez l’ajouter plus tard, avant votre première course."
        placeholder="EVTC…"
        kind="code"
      />
      <Fold
        title="Numérotation et conditions"
        mustShow={Boolean(errors.nextInvoiceNumber ?? errors.carriageTerms)}
      >
        <NextNumberField />
        <TextField
          control={control}
          name="carriageTerms"
          label="Conditions de transport"
          kind="paragraphs"
          lines={8}
        />
      </Fold>
    </FormScreen>
  );
}
