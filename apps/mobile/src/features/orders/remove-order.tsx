import { isReturnedCopy } from '@vtc/core/handovers/handover';
import type { BookingOrder } from '@vtc/core/orders/order';
import { allows, isOwnToBill } from '@vtc/core/orders/order-life';
import { type ReactNode, useState } from 'react';
import { useSave } from '../../data/use-save';
import { goBack } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { ProblemNotice } from '../../ui/notice';
import { useLatestHandover } from '../handovers/use-handovers';
import { CancelSheet } from './cancel-sheet';
import { deleteDraftCommand } from './commands';

function DeleteDraft({ order: { id } }: { order: BookingOrder }): ReactNode {
  const deletion = useSave((save) => save(deleteDraftCommand, { params: { id } }), {
    navigateOnDone: goBack,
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
  const handover = useLatestHandover(order.id);
  if (order.status === 'draft') return <DeleteDraft order={order} />;
  if (!allows(order, 'cancel') || (handover && isReturnedCopy(order, handover))) return null;
  if (order.status === 'cancelled' && !isOwnToBill(order)) return null;
  const editsFee = order.status === 'cancelled';
  const feeLabel = `${order.cancellationFee ? 'Modifier les' : 'Ajouter des'} frais d’annulation`;
  const label = editsFee ? feeLabel : 'Annuler la course';
  return (
    <>
      <Button
        label={label}
        variant={editsFee ? 'secondary' : 'danger'}
        onPress={() => setAsking(true)}
      />
      {isAsking && <CancelSheet order={order} title={label} onClose={() => setAsking(false)} />}
    </>
  );
}
