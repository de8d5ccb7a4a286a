import type { FlatFare, FlatFareFields } from '@vtc/core/flat-fares/flat-fare';
import type { Id } from '@vtc/core/identifiers/id';
import { useState } from 'react';
import type { Action } from '../../data/use-action';
import { useSave } from '../../data/use-save';
import { changedFields } from '../../forms/changed-fields';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { usePorts } from '../../session/contexts';
import { useProfile } from '../profile/use-profile';
import { changeFlatFareCommand, createFlatFareCommand, deleteFlatFareCommand } from './commands';
import { flatFareAsTyped, TypedFlatFare } from './flat-fare-form';

interface FlatFareEditor {
  form: DraftForm<TypedFlatFare, FlatFareFields>;
  submit: Action<FlatFareFields>;
  remove: Action<Id>;
}

export function useFlatFareEditor(saved: FlatFare | undefined): FlatFareEditor {
  const { newId } = usePorts();
  const [opened] = useState(saved);
  const initial = flatFareAsTyped(opened, useProfile().priceBasis);
  const form = useDraftForm(`flatFare.${opened?.id ?? 'new'}`, TypedFlatFare, initial);

  const closeOnDone = { onDone: form.draft.forget, navigateOnDone: goBack };

  const submit = useSave(
    (save, fields: FlatFareFields) =>
      opened
        ? save(changeFlatFareCommand, {
            params: { id: opened.id },
            body: changedFields(opened, fields),
          })
        : save(createFlatFareCommand, { body: { ...fields, id: newId() } }),
    closeOnDone,
  );
  const remove = useSave(
    (save, id: Id) => save(deleteFlatFareCommand, { params: { id } }),
    closeOnDone,
  );
  return { form, submit, remove };
}
