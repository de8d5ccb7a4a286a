import type { Cents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import type { ReactNode } from 'react';
import { Text, type TextProps } from './text';

export function Amount({ amount, ...text }: TextProps & { amount: Cents }): ReactNode {
  return (
    <Text variant="strong" tabular {...text}>
      {formatMoney(amount)}
    </Text>
  );
}
