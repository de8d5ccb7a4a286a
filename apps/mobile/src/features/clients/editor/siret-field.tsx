import { formatSiret } from '@vtc/core/identifiers/siret';
import type { Company } from '@vtc/core/lookups/company';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../../../forms/text-field';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { CompanySearchSheet } from '../../lookups/company-search-sheet';
import type { CompanySearch } from '../../lookups/use-company';
import type { TypedClient } from './client-form';

function Verdict({ status, company }: CompanySearch): ReactNode {
  if (status === 'notFound') return <Notice tone="danger">SIRET introuvable</Notice>;
  if (status === 'unavailable') {
    return (
      <Notice tone="warning">
        Vérification indisponible. Saisissez le nom : le SIRET sera vérifié plus tard.
      </Notice>
    );
  }
  if (status === 'searching') return <Notice tone="muted">Recherche de l’entreprise…</Notice>;
  if (!company) return null;
  if (company.isClosed) {
    return (
      <Notice tone="warning">
        Cet établissement est fermé. Demandez son nouveau SIRET à votre client.
      </Notice>
    );
  }
  if (!company.name || !company.address) {
    return (
      <Notice tone="positive">
        SIRET vérifié. Ses coordonnées ne sont pas publiques : saisissez-les.
      </Notice>
    );
  }
  return <Notice tone="positive">SIRET vérifié</Notice>;
}

export function SiretField({ register }: { register: CompanySearch }): ReactNode {
  const { control, getValues, setValue } = useFormContext<TypedClient>();
  const [isSearching, setSearching] = useState(false);

  function pick({ siret }: Company): void {
    setValue('siret', formatSiret(siret), { shouldValidate: true });
    setSearching(false);
  }

  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="siret"
        label="SIRET"
        kind="digits"
        placeholder="14 chiffres"
      />
      <Verdict {...register} />
      {!register.company && (
        <Button
          label="Chercher par le nom"
          variant="secondary"
          icon={Search}
          onPress={() => setSearching(true)}
        />
      )}
      {isSearching && (
        <CompanySearchSheet
          name={getValues('name')}
          onPick={pick}
          onClose={() => setSearching(false)}
        />
      )}
    </Stack>
  );
}
