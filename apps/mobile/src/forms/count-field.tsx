import { clamp } from 'es-toolkit/math/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { IconButton } from '../ui/button';
import { Inline, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import type { FieldProps } from './field';

/** A small whole number, set with no keyboard. */
export function CountField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  min,
  max,
}: FieldProps<Typed, Checked> & { min: number; max: number }): ReactNode {
  const { field } = useController({ control, name });
  const step = (by: number): void => field.onChange(clamp(field.value + by, min, max));
  return (
    <Inline>
      <Stack grow>
        <Text variant="label">{label}</Text>
      </Stack>
      <IconButton label={`${label}, un de moins`} icon={Minus} onPress={() => step(-1)} />
      <Text variant="heading" tabular aria-live="polite">
        {field.value}
      </Text>
      <IconButton label={`${label}, un de plus`} icon={Plus} onPress={() => step(1)} />
    </Inline>
  );
}
