import { Price } from '@vtc/core/money/price';
import { formatDuration } from '@vtc/core/orders/duration';
import type { BookingOrder, Extra } from '@vtc/core/orders/order';
import { convertToRideBasis, waitingExtra } from '@vtc/core/orders/suggested-fare';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSave } from '../../data/use-save';
import { TextField } from '../../forms/text-field';
import { typedAmount } from '../../forms/typed-values';
import { useCheckedForm } from '../../forms/use-draft-form';
import { usePorts } from '../../session/contexts';
import { Amount } from '../../ui/amount';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Chip } from '../../ui/choice';
import { Inline } from '../../ui/layout';
import { ProblemNotice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { useProfile } from '../profile/use-profile';
import { addExtraCommand } from './commands';
import { priceUnit } from './price-unit';

const WAITING = 'Attente';
const LABELS = [WAITING, 'Péage', 'Parking'];
const WAITING_MINUTES = [10, 15, 30, 45, 60];
const WAITING_RATE_HINT =
  'Pour qu’il se calcule seul, indiquez votre tarif d’attente dans Plus › Profil › Tarifs.';
const AmountForm = z.object({ unitPrice: typedAmount(Price) });

interface ExtraSheetProps {
  order: BookingOrder;
  label: string;
  onClose(): void;
}

function ExtraSheet({ order, label, onClose }: ExtraSheetProps): ReactNode {
  const profile = useProfile();
  const { newId } = usePorts();
  const { control, handleSubmit } = useCheckedForm(AmountForm, { unitPrice: '' });
  const add = useSave(
    (save, extra: Extra) =>
      save(addExtraCommand, { params: { id: order.id }, body: { ...extra, id: newId() } }),
    { onDone: onClose },
  );
  const vatRate = rideVatRate(order, profile);
  const waitingRate =
    profile.waitingRate && convertToRideBasis(profile.waitingRate, order, profile);
  const waits =
    label === WAITING && waitingRate
      ? WAITING_MINUTES.map((minutes) => ({ minutes, extra: waitingExtra(minutes, waitingRate) }))
      : [];

  return (
    <Sheet title={label} onClose={onClose}>
      {waits.length > 0 && (
        <Rows>
          {waits.map(({ minutes, extra }) => (
            <Row
              key={minutes}
              title={formatDuration(minutes)}
              trailing={<Amount amount={extra.unitPrice} />}
              onPress={() => add.run(extra)}
            />
          ))}
        </Rows>
      )}
      <TextField
        control={control}
        name="unitPrice"
        kind="money"
        label={waits.length > 0 ? 'Autre montant' : 'Montant'}
        unit={priceUnit(order.priceBasis, vatRate)}
        hint={label === WAITING && !waitingRate ? WAITING_RATE_HINT : undefined}
        autoFocus={waits.length === 0}
      />
      <ProblemNotice problem={add.problem} />
      <Button
        label="Ajouter"
        isPending={add.isPending}
        onPress={handleSubmit(({ unitPrice }) => add.run({ label, quantity: 1, unitPrice }))}
      />
    </Sheet>
  );
}

/** What most often adds to a fare at the end of a ride. */
export function QuickExtras({ order }: { order: BookingOrder }): ReactNode {
  const [opened, setOpened] = useState<string | null>(null);
  return (
    <Inline wrap>
      {LABELS.map((label) => (
        <Chip key={label} label={`+ ${label}`} onPress={() => setOpened(label)} />
      ))}
      {opened && <ExtraSheet order={order} label={opened} onClose={() => setOpened(null)} />}
    </Inline>
  );
}
