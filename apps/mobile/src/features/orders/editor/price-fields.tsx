import { formatDecimal, formatMoney } from '@vtc/core/money/format-money';
import { parseAmount } from '@vtc/core/money/parse-amount';
import { formatDistance, formatKilometers } from '@vtc/core/orders/distance';
import { priceTotals } from '@vtc/core/vat/price-totals';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import { formatRate } from '@vtc/core/vat/vat-rate';
import { compact, round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../forms/choice-field';
import { TextField } from '../../../forms/text-field';
import { Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useRoadDistance } from '../../lookups/use-road-distance';
import { useProfile } from '../../profile/use-profile';
import { PRICE_BASES, priceUnit } from '../price-unit';
import { routeInWords } from '../rides';
import type { OrderForm } from './order-form';
import { useSuggestedFare } from './use-suggested-fare';
import { useSuggestion } from './use-suggestion';
import { useTypedRide } from './use-typed-ride';

function DistanceField({ form }: { form: OrderForm }): ReactNode {
  const { control } = form;
  const [pickup, stops, dropoff] = useWatch({ control, name: ['pickup', 'stops', 'dropoff'] });
  const measured = useRoadDistance([pickup, ...stops.map(({ place }) => place), dropoff]);
  const meters = measured && round(measured.distanceMeters, -2);
  useSuggestion(form, 'distanceMeters', meters ? formatKilometers(meters) : '');
  const source = measured?.isEstimate ? 'Estimation à vérifier' : 'Par la route';
  const hint = meters ? `${source}\u00a0: ${formatDistance(meters)}` : undefined;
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

export function PriceFields({ form }: { form: OrderForm }): ReactNode {
  const { control } = form;
  const profile = useProfile();
  const ride = useTypedRide(form);
  const fare = parseAmount(useWatch({ control, name: 'fare' })).unwrapOr(null);
  const { flatFare, metered } = useSuggestedFare(form);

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
              <DistanceField form={form} />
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
