import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from '../../forms/field';
import { Chip } from '../../ui/choice';
import { Inline } from '../../ui/layout';

const WEEKDAYS = ['Lundi', 'Mardi', 'Mercredi', 'Jeudi', 'Vendredi', 'Samedi', 'Dimanche'];

/** Holds the numbers of the chosen days, from 1 for Monday. */
export function WeekdaysField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
}: FieldProps<Typed, Checked>): ReactNode {
  const { field } = useController({ control, name });
  const chosen: number[] = field.value;
  return (
    <Field label={label}>
      <Inline role="group" aria-label={label} wrap>
        {WEEKDAYS.map((weekday, index) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={weekday}
            checked={chosen.includes(index + 1)}
            onPress={() => field.onChange(xor(chosen, [index + 1]))}
          />
        ))}
      </Inline>
    </Field>
  );
}
