import type { ComponentProps, ReactNode } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';
import type { Action } from '../data/use-action';
import { GuardedButton } from '../ui/guarded-button';
import { ProblemNotice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { DraftNotice } from './draft-notice';
import type { DraftForm } from './use-draft-form';

interface FormScreenProps<Typed extends FieldValues, Checked>
  extends Pick<
    ComponentProps<typeof Screen>,
    'title' | 'subtitle' | 'actions' | 'onBack' | 'children'
  > {
  form: DraftForm<Typed, Checked>;
  /** Run with the checked values. */
  action: Pick<Action<Checked>, 'run'> & Partial<Action<Checked>>;
  submitLabel?: string;
}

/** A screen that is one form, with its draft, its main button and what went wrong. */
export function FormScreen<Typed extends FieldValues, Checked>({
  form,
  action,
  submitLabel = 'Enregistrer',
  children,
  ...screen
}: FormScreenProps<Typed, Checked>): ReactNode {
  // On a long form, the field at fault may be out of sight.
  const faults = Object.keys(useFormState({ control: form.control }).errors).length;
  const problem =
    faults > 0 ? { detail: 'Corrigez les champs signalés pour continuer.' } : action.problem;
  const footer = (
    <>
      <ProblemNotice problem={problem} />
      <GuardedButton
        label={submitLabel}
        isPending={action.isPending}
        onPress={form.handleSubmit((values) => action.run(values))}
      />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      <DraftNotice draft={form.draft} />
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
