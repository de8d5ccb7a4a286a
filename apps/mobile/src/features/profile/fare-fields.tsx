import { PriceBasis, PriceOrZero } from '@vtc/core/money/price';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../forms/choice-field';
import { TextField } from '../../forms/text-field';
import { typedAmount } from '../../forms/typed-values';
import { Inline, Stack } from '../../ui/layout';
import { PRICE_BASES } from '../orders/price-unit';

export const FareForm = z.object({
  priceBasis: PriceBasis,
  perKmRate: typedAmount(PriceOrZero),
  minFare: typedAmount(PriceOrZero),
});

/** The fields of a `FareForm`. Without VAT, HT and TTC are the same and are not asked. */
export function FareFields({ chargesVat }: { chargesVat: boolean }): ReactNode {
  const { control } = useFormContext<z.input<typeof FareForm>>();
  return (
    <>
      <Inline wrap align="flex-start" gap="md">
        <Stack grow minWidth={130}>
          <TextField control={control} name="perKmRate" label="Prix au km" kind="money" />
        </Stack>
        <Stack grow minWidth={130}>
          <TextField control={control} name="minFare" label="Course minimum" kind="money" />
        </Stack>
      </Inline>
      {chargesVat && (
        <ChoiceField
          control={control}
          name="priceBasis"
          label="Vous annoncez vos prix"
          options={PRICE_BASES}
        />
      )}
    </>
  );
}
