import type { Cents } from '@vtc/core/money/cents';
import type { ReactNode } from 'react';
import { Amount } from '../../ui/amount';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Labelled « TTC » when it includes VAT, for a price shown near a field that may be net. */
export function GrossPrice({ gross, vat }: { gross: Cents; vat: Cents }): ReactNode {
  return (
    <Stack gap="none" align="flex-end">
      <Amount amount={gross} />
      {vat > 0 && (
        <Text variant="small" color="muted">
          TTC
        </Text>
      )}
    </Stack>
  );
}
