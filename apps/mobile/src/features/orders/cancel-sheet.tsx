import { formatInstant } from '@vtc/core/calendar/format-dates';
import { getFeeKeepingDeposits } from '@vtc/core/invoices/bill-deposit';
import type { Cents } from '@vtc/core/money/cents';
import { PriceOrZero } from '@vtc/core/money/price';
import type { BookingOrder } from '@vtc/core/orders/order';
import { isOwnToBill } from '@vtc/core/orders/order-life';
import { findLaterRepeats } from '@vtc/core/repeated-rides/find-later-repeats';
import { countOf } from '@vtc/core/text/count-of';
import { orNull } from '@vtc/core/text/text-fields';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSave } from '../../data/use-save';
import { TextField } from '../../forms/text-field';
import { amountAsTyped, typedAmount } from '../../forms/typed-values';
import { useCheckedForm } from '../../forms/use-draft-form';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Chip } from '../../ui/choice';
import { GuardedButton } from '../../ui/guarded-button';
import { Inline } from '../../ui/layout';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { useDeposits } from '../invoices/use-left-to-bill';
import { useProfile } from '../profile/use-profile';
import { useClientAgenda } from '../repeated-rides/use-client-agenda';
import { advanceOrderCommand } from './commands';
import { priceUnit } from './price-unit';

const CancellationForm = z.object({ fee: orNull(typedAmount(PriceOrZero)) });

const HANDOVER_WARNINGS = {
  sender: 'Votre partenaire sera prévenu.',
  partner:
    'Sans frais, une course à venir est rendue à votre partenaire. Avec des frais, elle est annulée chez lui aussi. Vous ne pourrez pas la rétablir.',
};

interface CancelSheetProps {
  /** Its status must allow the `cancel` step. */
  order: BookingOrder;
  title: string;
  onClose(): void;
}

export function CancelSheet({ order, title, onClose }: CancelSheetProps): ReactNode {
  const profile = useProfile();
  const { control, handleSubmit, setValue, watch } = useCheckedForm(CancellationForm, {
    fee: amountAsTyped(order.cancellationFee),
  });
  const depositFee = getFeeKeepingDeposits(order, profile, useDeposits([order.id]) ?? []);
  const keepsDeposit = depositFee !== undefined && watch('fee') === amountAsTyped(depositFee);
  const agenda = useClientAgenda(order.clientId);
  const repeats = agenda ? findLaterRepeats(order, agenda) : [];
  const lastRepeat = repeats.at(-1);
  const [includesRepeats, setIncludesRepeats] = useState(false);

  const cancellation = useSave(
    (save, fee: Cents | null) => {
      const repeatRequests = (includesRepeats ? repeats : []).map(({ id }) => ({
        params: { id },
        body: { type: 'cancel' as const },
      }));
      return save(
        advanceOrderCommand,
        { params: { id: order.id }, body: { type: 'cancel', fee } },
        ...repeatRequests,
      );
    },
    { onDone: onClose },
  );
  const submitForm = handleSubmit(({ fee }) => cancellation.run(fee || null));

  return (
    <Sheet title={title} onClose={onClose}>
      {order.handover && order.status !== 'cancelled' && (
        <Notice>{HANDOVER_WARNINGS[order.handover.side]}</Notice>
      )}
      {isOwnToBill(order) && (
        <TextField
          control={control}
          name="fee"
          kind="money"
          unit={priceUnit(order.priceBasis, rideVatRate(order, profile))}
          label="Frais d’annulation"
          hint={
            keepsDeposit
              ? 'Ces frais correspondent à l’acompte, que vous gardez.'
              : 'Laissez vide pour annuler sans frais.'
          }
        />
      )}
      {depositFee !== undefined && (
        <Inline>
          <Chip
            label="Garder l’acompte"
            onPress={() => setValue('fee', amountAsTyped(depositFee))}
          />
        </Inline>
      )}
      {lastRepeat && (
        <Rows>
          <Row
            title={`Annuler aussi ${countOf(repeats.length, 'course identique', 'courses identiques')}`}
            detail={`Sans frais, jusqu’au ${formatInstant(lastRepeat.scheduledAt, profile.timeZone)}`}
            checked={includesRepeats}
            onPress={() => setIncludesRepeats(!includesRepeats)}
          />
        </Rows>
      )}
      <ProblemNotice problem={cancellation.problem} />
      {order.status === 'cancelled' ? (
        <Button label="Enregistrer" isPending={cancellation.isPending} onPress={submitForm} />
      ) : (
        <GuardedButton
          variant="danger"
          label="Confirmer l’annulation"
          isPending={cancellation.isPending}
          onPress={submitForm}
        />
      )}
    </Sheet>
  );
}
