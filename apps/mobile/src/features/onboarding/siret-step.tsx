import { formatAddress } from '@vtc/core/identifiers/address';
import { Siret } from '@vtc/core/identifiers/siret';
import type { Company } from '@vtc/core/lookups/company';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { useDraftForm } from '../../forms/use-draft-form';
import { Notice } from '../../ui/notice';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { DeleteEmptyAccountButton } from '../account/delete-empty-account-button';
import { type CompanySearch, useCompany } from '../lookups/use-company';
import { LegalLinks } from '../premium/legal-links';
import { ReferralCodeEntry } from '../referrals/referral-code-entry';

const SiretForm = z.object({ siret: Siret });

export interface Registered {
  siret: Siret;
  company?: Company;
}

/** A new business reaches the register days late, so nothing here stops the driver. */
function RegisterAnswer({ status, company }: CompanySearch): ReactNode {
  switch (status) {
    case 'idle':
      return null;
    case 'searching':
      return <Notice tone="muted">Recherche dans le registre des entreprises…</Notice>;
    case 'notFound':
      return (
        <Notice tone="warning">
          SIRET introuvable. Si votre entreprise est toute récente, continuez&nbsp;: vous saisirez
          la suite vous-même.
        </Notice>
      );
    case 'unavailable':
      return (
        <Notice tone="warning">
          Vérification indisponible. Continuez&nbsp;: vous saisirez la suite vous-même.
        </Notice>
      );
    case 'found':
      return (
        <>
          <Sign>
            <Text variant="heading">{company.name ?? 'Entreprise non diffusible'}</Text>
            {company.address && <Text color="muted">{formatAddress(company.address)}</Text>}
          </Sign>
          {company.isClosed && (
            <Notice tone="warning">
              Le registre dit cet établissement fermé. Vérifiez votre SIRET.
            </Notice>
          )}
        </>
      );
  }
}

interface SiretStepProps {
  onNext(registered: Registered): void;
  onBack(): void;
}

export function SiretStep({ onNext, onBack }: SiretStepProps): ReactNode {
  const form = useDraftForm('onboarding.siret', SiretForm, { siret: '' });
  const search = useCompany(form.watch('siret'));
  const next = {
    run: ({ siret }: Registered) => onNext({ siret, company: search.company }),
    isPending: search.status === 'searching',
  };
  return (
    <FormScreen
      title="Bienvenue"
      subtitle="Étape 1 sur 3"
      onBack={onBack}
      form={form}
      action={next}
      submitLabel="Continuer"
    >
      <TextField
        control={form.control}
        name="siret"
        label="Votre SIRET"
        hint="Ses 14 chiffres suffisent à retrouver votre entreprise."
        kind="digits"
        autoFocus
      />
      <RegisterAnswer {...search} />
      <ReferralCodeEntry />
      <Text variant="caption" color="muted" align="center">
        En continuant, vous acceptez nos conditions d’utilisation.
      </Text>
      <LegalLinks />
      <DeleteEmptyAccountButton />
    </FormScreen>
  );
}
