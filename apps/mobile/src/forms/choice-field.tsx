import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Rows } from '../ui/card';
import { Choice, type Option } from '../ui/choice';
import { Row } from '../ui/row';
import { Field, type FieldProps } from './field';

export function ChoiceField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
  options,
  onChosen,
}: FieldProps<Typed, Checked> & {
  options: readonly Option<unknown>[];
  onChosen?(value: unknown): void;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Choice<unknown>
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onChosen?.(value);
        }}
      />
    </Field>
  );
}

export function CheckField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
}: FieldProps<Typed, Checked>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Rows>
      <Row
        title={label}
        detail={hint}
        checked={Boolean(field.value)}
        onPress={() => field.onChange(!field.value)}
      />
    </Rows>
  );
}
