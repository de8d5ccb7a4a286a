import type { Cents } from '@vtc/core/money/cents';
import type { ReactNode } from 'react';
import { Amount } from './amount';
import { Inline, Stack } from './layout';
import { Text } from './text';

/** A label above its value. With no value, nothing. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactNode {
  if (!value) return null;
  return (
    <Stack gap="none">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Stack>
  );
}

interface AmountRowProps {
  label: string;
  amount: Cents;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, isTotal }: AmountRowProps): ReactNode {
  return (
    <Inline wrap align="flex-start" gap="md" role="group" aria-label={label}>
      <Stack grow minWidth={80}>
        <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'ink' : 'muted'}>
          {label}
        </Text>
      </Stack>
      <Amount amount={amount} variant={isTotal ? 'heading' : 'body'} />
    </Inline>
  );
}
