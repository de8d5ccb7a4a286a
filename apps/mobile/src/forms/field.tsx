import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';

/** What every field of a form takes. */
export interface FieldProps<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or its hint beneath. */
export function Field({ label, hint, error, children }: LabelledProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
