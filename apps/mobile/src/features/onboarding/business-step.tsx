import { companyMentionsGiven } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { FormScreen } from '../../forms/form-screen';
import { useDraftForm } from '../../forms/use-draft-form';
import { BusinessFields } from '../profile/business-fields';
import { BusinessFormFields } from '../profile/business-form';
import type { Registered } from './siret-step';

const Business = BusinessFormFields.superRefine(companyMentionsGiven);
export type Business = z.infer<typeof Business>;

/** The register does not tell these pairs apart. Most drivers work alone, so that is the guess. */
const LIKELY_FORMS: Partial<Record<string, string>> = { EI: 'ME', SARL: 'EURL', SAS: 'SASU' };

interface BusinessStepProps extends Registered {
  onNext(business: Business): void;
  onBack(): void;
}

export function BusinessStep({ siret, company, onNext, onBack }: BusinessStepProps): ReactNode {
  const form = useDraftForm(`onboarding.business.${siret}`, Business, {
    legalForm: LIKELY_FORMS[company?.legalForm ?? ''] ?? '',
    legalName: company?.name ?? '',
    shareCapital: '',
    rcsCity: '',
    address: company?.address ?? { street: '', postcode: '', city: '', country: 'FR' },
    phone: '',
  });
  return (
    <FormScreen
      title="Votre entreprise"
      subtitle="Étape 2 sur 3"
      onBack={onBack}
      form={form}
      action={{ run: onNext }}
      submitLabel="Continuer"
    >
      <BusinessFields />
    </FormScreen>
  );
}
