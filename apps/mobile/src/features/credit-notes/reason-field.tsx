import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../../forms/text-field';
import { Chip } from '../../ui/choice';
import { Inline, Stack } from '../../ui/layout';

export function ReasonField({ suggestions }: { suggestions: string[] }): ReactNode {
  const { control, setValue } = useFormContext<{ reason: string }>();
  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="reason"
        label="Motif"
        placeholder="Il figurera sur l’avoir"
      />
      <Inline wrap>
        {suggestions.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Inline>
    </Stack>
  );
}
