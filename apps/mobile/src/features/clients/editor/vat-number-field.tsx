import { routes } from '@vtc/core/contract/routes';
import { isEuropeanVatNumber, VatNumber } from '@vtc/core/identifiers/vat-number';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useServerQuery } from '../../../data/use-server-query';
import { TextField } from '../../../forms/text-field';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import type { TypedClient } from './client-form';

function Verdict({ vatNumber }: { vatNumber: string }): ReactNode {
  const { data, isPending } = useServerQuery(routes.checkVatNumber, { query: { vatNumber } });
  if (isPending) return <Notice tone="muted">Vérification du numéro…</Notice>;
  if (data?.valid == null) return <Notice tone="warning">Vérification indisponible</Notice>;
  if (data.valid) return <Notice tone="positive">Numéro de TVA vérifié</Notice>;
  return <Notice tone="danger">Le registre européen (VIES) ne connaît pas ce numéro.</Notice>;
}

export function VatNumberField(): ReactNode {
  const { control } = useFormContext<TypedClient>();
  const vatNumber = VatNumber.safeParse(useWatch({ control, name: 'vatNumber' })).data;
  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="vatNumber"
        label="Numéro de TVA"
        kind="code"
        placeholder="Si l’entreprise en a un"
      />
      {vatNumber && isEuropeanVatNumber(vatNumber) && <Verdict vatNumber={vatNumber} />}
    </Stack>
  );
}
