import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Input, type InputProps } from '../ui/input';
import { Field, type FieldProps } from './field';

const VERBATIM = { autoCorrect: false, autoCapitalize: 'none' } as const;

const KEYBOARDS = {
  text: {},
  name: { autoCorrect: false, autoCapitalize: 'words' },
  paragraphs: { multiline: true },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  money: { inputMode: 'decimal', selectTextOnFocus: true, unit: '€' },
  /** An IBAN, a VAT number, a plate. */
  code: { autoCorrect: false, autoCapitalize: 'characters' },
} as const satisfies Record<string, Partial<InputProps>>;

type TextFieldProps<Typed extends FieldValues, Checked> = FieldProps<Typed, Checked> &
  Omit<InputProps, 'value' | 'ref'> & { kind?: keyof typeof KEYBOARDS };

export function TextField<Typed extends FieldValues, Checked>({
  control,
  name,
  hint,
  kind = 'text',
  onChangeText,
  ...input
}: TextFieldProps<Typed, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...KEYBOARDS[kind]}
        {...input}
        ref={field.ref}
        value={field.value ?? ''}
        isInvalid={fieldState.invalid}
        onChangeText={(typed) => {
          field.onChange(typed);
          onChangeText?.(typed);
        }}
      />
    </Field>
  );
}
