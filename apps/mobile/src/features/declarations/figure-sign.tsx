import type { Cents } from '@vtc/core/money/cents';
import type { ReactNode } from 'react';
import { Amount } from '../../ui/amount';
import { Stack } from '../../ui/layout';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';

interface FigureSignProps {
  label: string;
  amount: Cents;
  caption: string;
}

export function FigureSign({ label, amount, caption }: FigureSignProps): ReactNode {
  return (
    <Sign>
      <Stack gap="xs">
        <Stack gap="xs" role="group" aria-label={label}>
          <Text variant="strong">{label}</Text>
          <Amount amount={amount} variant="display" selectable />
        </Stack>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Stack>
    </Sign>
  );
}
