import type { ProfileChanges } from '@vtc/core/profile/profile';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { Action } from '../../data/use-action';
import { useSave } from '../../data/use-save';
import { changedFields } from '../../forms/changed-fields';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { changeProfileCommand } from './commands';
import { useProfile } from './use-profile';

/** A form over some of the profile's fields. It saves offline, then goes back. */
export function useProfileForm<Typed extends FieldValues, Checked extends ProfileChanges>(
  part: string,
  schema: z.ZodType<Checked, Typed>,
  initial: NoInfer<Typed>,
): { form: DraftForm<Typed, Checked>; action: Action<Checked> } {
  const [opened] = useState(useProfile());
  const form = useDraftForm(`profile.${part}`, schema, initial);
  const action = useSave(
    (save, values: Checked) => save(changeProfileCommand, { body: changedFields(opened, values) }),
    {
      onDone: form.draft.forget,
      navigateOnDone: goBack,
    },
  );
  return { form, action };
}
