import type { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord } from '../../data/use-local-query';
import { ChoiceField } from '../../forms/choice-field';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { ConfirmButton } from '../../ui/confirm-button';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { ClientField } from '../clients/client-field';
import { PlaceField } from '../lookups/place-field';
import { PRICE_BASES, priceUnit } from '../orders/price-unit';
import { flatFareCollection } from './tables';
import { useFlatFareEditor } from './use-flat-fare-editor';
import { useTransferVatRate } from './use-flat-fares';

const SCOPES = [
  { value: true, label: 'Tous les clients' },
  { value: false, label: 'Un seul client' },
];

function FlatFareEditor({ saved }: { saved?: FlatFare }): ReactNode {
  const { form, submit, remove } = useFlatFareEditor(saved);
  const { control } = form;
  const [priceBasis, isGeneral] = useWatch({ control, name: ['priceBasis', 'isGeneral'] });
  const vatRate = useTransferVatRate();
  return (
    <FormScreen
      title={saved ? 'Modifier le forfait' : 'Nouveau forfait'}
      subtitle="Valable dans les deux sens"
      form={form}
      action={submit}
    >
      <PlaceField
        control={control}
        name="pickup"
        label="Prise en charge"
        hint="Une adresse, une gare, un aéroport ou toute une ville."
      />
      <PlaceField control={control} name="dropoff" label="Destination" />
      <TextField
        control={control}
        name="fare"
        label="Prix"
        kind="money"
        unit={priceUnit(priceBasis, vatRate)}
      />
      {vatRate > 0 && (
        <ChoiceField
          control={control}
          name="priceBasis"
          label="Prix saisi en"
          options={PRICE_BASES}
        />
      )}
      <ChoiceField control={control} name="isGeneral" label="Pour" options={SCOPES} />
      {!isGeneral && <ClientField control={control} name="clientId" label="Client" />}
      <ProblemNotice problem={remove.problem} />
      {saved && (
        <ConfirmButton
          label="Supprimer le forfait"
          question={'Supprimer ce forfait\u00a0?'}
          consequence="Il ne sera plus proposé. Les courses déjà réservées gardent leur prix."
          confirmLabel="Supprimer"
          onConfirm={() => remove.run(saved.id)}
        />
      )}
    </FormScreen>
  );
}

export function FlatFareEditorScreen({ flatFareId }: { flatFareId?: Id }): ReactNode {
  const query = useRecord(flatFareCollection, flatFareId);
  if (!flatFareId) return <FlatFareEditor />;
  return (
    <Loaded query={query} screenTitle="Forfait">
      {(saved) => <FlatFareEditor saved={saved} />}
    </Loaded>
  );
}
