import { isEmptyObject } from 'es-toolkit/predicate/isEmptyObject';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useWorkspace } from '../session/contexts';
import { changedFields } from './changed-fields';
import { createSchemaResolver } from './schema-resolver';

export interface Draft {
  /** Whether the form opened on what the driver had typed and not saved. */
  isResumed: boolean;
  /** Goes back to the initial values. */
  discard(): void;
  /** To call once the values are saved. */
  forget(): void;
}

export type DraftForm<Typed extends FieldValues, Checked> = UseFormReturn<
  Typed,
  unknown,
  Checked
> & {
  draft: Draft;
  /** The values at mount, without the resumed draft. */
  initialValues: Typed;
};

interface DraftOptions<Typed> {
  /** Saved with any draft, even if unchanged, because its initial value depends on the clock. */
  pinnedField?: keyof Typed;
}

/** A form whose rules are a schema, and which speaks French. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm({
    resolver: createSchemaResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
}

/**
 * A form that loses nothing to a back gesture, a call or a restart: each change is noted on the phone
 * under `name`. Only changed fields are, so a resumed edit does not undo another device's.
 */
export function useDraftForm<Typed extends FieldValues, Checked>(
  name: string,
  schema: z.ZodType<Checked, Typed>,
  initialValues: NoInfer<Typed>,
  { pinnedField }: DraftOptions<NoInfer<Typed>> = {},
): DraftForm<Typed, Checked> {
  const { notes } = useWorkspace().device;
  const key = `draft.${name}`;
  const [initial] = useState(initialValues);
  const [resumed, setResumed] = useState(() => notes.get<Partial<Typed>>(key));
  const form = useCheckedForm(schema, { ...initial, ...resumed });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const changes = changedFields(initial, values);
          const pinned = pinnedField && { [pinnedField]: values[pinnedField] };
          void notes.set(key, isEmptyObject(changes) ? undefined : { ...pinned, ...changes });
        },
      }),
    [subscribe, notes, key, initial, pinnedField],
  );

  const forget = (): void => void notes.set(key, undefined);
  function discard(): void {
    form.reset(initial);
    setResumed(undefined);
    forget();
  }
  const draft = { isResumed: resumed !== undefined, discard, forget };
  return { ...form, draft, initialValues: initial };
}
