import { PriceOrZero } from '@vtc/core/money/price';
import type { BookingOrder } from '@vtc/core/orders/order';
import { allows, isOwnToBill } from '@vtc/core/orders/order-life';
import { orNull } from '@vtc/core/text/text-fields';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSave } from '../../data/use-save';
import { TextField } from '../../forms/text-field';
import { amountAsTyped, typedAmount } from '../../forms/typed-values';
import { useCheckedForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useProfile } from '../profile/use-profile';
import { deleteDraftCommand } from './commands';
import { priceUnit } from './price-unit';
import { useOrderStep } from './use-order-step';

const CancellationForm = z.object({ fee: orNull(typedAmount(PriceOrZero)) });

interface CancelSheetProps {
  order: BookingOrder;
  title: string;
  onClose(): void;
}

function CancelSheet({ order, title, onClose }: CancelSheetProps): ReactNode {
  const unit = priceUnit(order.priceBasis, rideVatRate(order, useProfile()));
  const { control, handleSubmit } = useCheckedForm(CancellationForm, {
    fee: amountAsTyped(order.cancellationFee),
  });
  const step = useOrderStep(order, onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      {order.handover && (
        <Notice>Votre confrère sera prévenu. La course ne pourra pas être rétablie.</Notice>
      )}
      {isOwnToBill(order) && (
        <TextField
          control={control}
          name="fee"
          kind="money"
          unit={unit}
          label="Frais d’annulation"
          hint="Laissez vide pour annuler sans frais."
        />
      )}
      <ProblemNotice problem={step.problem} />
      <Button
        label="Confirmer l’annulation"
        variant="danger"
        isPending={step.isPending}
        onPress={handleSubmit(({ fee }) => step.run({ type: 'cancel', fee: fee || null }))}
      />
    </Sheet>
  );
}

function DeleteDraft({ order: { id } }: { order: BookingOrder }): ReactNode {
  const deletion = useSave((save) => save(deleteDraftCommand, { params: { id } }), {
    onDone: goBack,
  });
  return (
    <>
      <ProblemNotice problem={deletion.problem} />
      <ConfirmButton
        label="Supprimer le brouillon"
        question="Supprimer ce brouillon ?"
        consequence="Il disparaîtra de tous vos appareils."
        confirmLabel="Supprimer"
        onConfirm={deletion.run}
      />
    </>
  );
}

/** A draft is deleted. A booking is only ever cancelled, so its number stays accounted for. */
export function RemoveOrder({ order }: { order: BookingOrder }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  if (order.status === 'draft') return <DeleteDraft order={order} />;
  if (!allows(order, 'cancel')) return null;
  const label =
    order.status === 'cancelled' ? 'Changer les frais d’annulation' : 'Annuler la course';
  return (
    <>
      <Button label={label} variant="danger" onPress={() => setAsking(true)} />
      {isAsking && <CancelSheet order={order} title={label} onClose={() => setAsking(false)} />}
    </>
  );
}
