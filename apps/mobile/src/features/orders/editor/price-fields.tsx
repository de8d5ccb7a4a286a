import type { RoadDistance } from '@vtc/core/lookups/place';
import { formatDecimal, formatMoney } from '@vtc/core/money/format-money';
import { parseAmount } from '@vtc/core/money/parse-amount';
import { formatDistance } from '@vtc/core/orders/distance';
import { priceTotals } from '@vtc/core/vat/price-totals';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import { formatRate } from '@vtc/core/vat/vat-rate';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../forms/choice-field';
import { TextField } from '../../../forms/text-field';
import { Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useProfile } from '../../profile/use-profile';
import { PRICE_BASES, priceUnit } from '../price-unit';
import { routeInWords } from '../rides';
import type { OrderForm } from './order-form';
import { useSuggestedDistance } from './use-suggested-distance';
import { useSuggestedFare } from './use-suggested-fare';
import { useTypedRide } from './use-typed-ride';

interface PriceFieldsProps {
  form: OrderForm;
  /** A saved order has an agreed price, which a failed lookup never clears. */
  isSavedOrder: boolean;
}

function describeMeasurement(measured: RoadDistance | null): string {
  if (!measured) return 'Trajet non mesuré';
  const source = measured.isEstimate ? 'Estimation à vérifier' : 'Par la route';
  return `${source}\u00a0: ${formatDistance(measured.distanceMeters)}`;
}

function DistanceField({ form, isSavedOrder }: PriceFieldsProps): ReactNode {
  const { control } = form;
  const measured = useSuggestedDistance(form, isSavedOrder);
  const hint = measured === undefined ? undefined : describeMeasurement(measured);
  return (
    <TextField
      control={control}
      name="distanceMeters"
      label="Distance"
      kind="decimal"
      unit="km"
      hint={hint}
    />
  );
}

export function PriceFields({ form, isSavedOrder }: PriceFieldsProps): ReactNode {
  const { control } = form;
  const profile = useProfile();
  const ride = useTypedRide(form);
  const fare = parseAmount(useWatch({ control, name: 'fare' })).unwrapOr(null);
  const { flatFare, metered } = useSuggestedFare(form, isSavedOrder);

  const vatRate = rideVatRate(ride, profile);
  const totals = fare && vatRate > 0 && priceTotals(fare, ride.priceBasis, vatRate);
  const remarks = compact([
    totals &&
      `${formatMoney(totals.net)} HT + TVA ${formatRate(vatRate)} = ${formatMoney(totals.gross)} TTC`,
    flatFare
      ? `Forfait ${routeInWords({ ...flatFare, stops: [] })}\u00a0: ${formatDecimal(flatFare.fare)}\u00a0${priceUnit(flatFare.priceBasis, vatRate)}`
      : metered && metered !== fare && `À votre tarif\u00a0: ${formatMoney(metered)}`,
  ]);

  return (
    <>
      <Stack gap="xs">
        <Inline wrap align="flex-start">
          <Stack grow minWidth={130}>
            {ride.kind === 'transfer' ? (
              <DistanceField form={form} isSavedOrder={isSavedOrder} />
            ) : (
              <TextField
                control={control}
                name="durationMinutes"
                label="Durée"
                placeholder="3 h 30"
              />
            )}
          </Stack>
          <Stack grow minWidth={140}>
            <TextField
              control={control}
              name="fare"
              label="Prix"
              kind="money"
              unit={priceUnit(ride.priceBasis, vatRate)}
            />
          </Stack>
        </Inline>
        {remarks.length > 0 && (
          <Text variant="caption" color="muted">
            {remarks.join('\n')}
          </Text>
        )}
      </Stack>
      {vatRate > 0 && (
        <ChoiceField
          control={control}
          name="priceBasis"
          label="Montants saisis en"
          options={PRICE_BASES}
        />
      )}
    </>
  );
}
