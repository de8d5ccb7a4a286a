import type { OutsideTakings } from '@vtc/core/declarations/outside-takings';
import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { CheckField, ChoiceField } from '../../forms/choice-field';
import { DayField } from '../../forms/date-fields';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { ConfirmButton } from '../../ui/confirm-button';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { METHOD_OPTIONS } from '../payments/method-options';
import { useProfile, useToday } from '../profile/use-profile';
import { vatOptions } from '../profile/vat-options';
import { takingsCollection } from './tables';
import { useTakingsForm } from './use-takings-form';

const EDIT_TITLE = 'Modifier ces recettes';

function TakingsEditor({ takings }: { takings: OutsideTakings | null }): ReactNode {
  const { form, hasVat, submit, remove } = useTakingsForm(takings);
  const rates = vatOptions(useProfile().address.postcode, useToday());
  const { control } = form;
  return (
    <FormScreen title={takings ? EDIT_TITLE : 'Nouvelles recettes'} form={form} action={submit}>
      <TextField
        control={control}
        name="source"
        label="Origine"
        placeholder="Uber, Bolt, Heetch…"
      />
      <TextField
        control={control}
        name="gross"
        label={hasVat ? 'Total TTC' : 'Total'}
        hint="Le prix des courses, avant la commission de la plateforme."
        kind="money"
      />
      <DayField control={control} name="collectedOn" label="Encaissé le" />
      <CheckField
        control={control}
        name="alreadyDeclared"
        label="C’est un cumul déjà déclaré"
        hint="Votre chiffre d’affaires d’avant l’application, un total par année. Il ne compte que pour les seuils."
      />
      {hasVat && (
        <ChoiceField control={control} name="vatRate" label="TVA comprise" options={rates} />
      )}
      <ChoiceField
        control={control}
        name="method"
        label="Moyen de paiement"
        options={METHOD_OPTIONS}
      />
      <TextField
        control={control}
        name="reference"
        label="Référence du relevé"
        placeholder="Facultatif"
      />
      <ProblemNotice problem={remove.problem} />
      {takings && (
        <ConfirmButton
          label="Supprimer ces recettes"
          question="Supprimer ces recettes&nbsp;?"
          consequence="Elles ne compteront plus dans vos déclarations, vos seuils ni votre livre des recettes."
          confirmLabel="Supprimer"
          isPending={remove.isPending}
          onConfirm={remove.run}
        />
      )}
    </FormScreen>
  );
}

export function TakingsEditorScreen({ takingsId }: { takingsId?: Id }): ReactNode {
  const query = useRecord(takingsCollection, takingsId);
  if (!takingsId) return <TakingsEditor takings={null} />;
  return (
    <Loaded query={query} screenTitle={EDIT_TITLE}>
      {(takings) => <TakingsEditor takings={takings} />}
    </Loaded>
  );
}
