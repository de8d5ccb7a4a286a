import type { Instant } from '@vtc/core/calendar/instant';
import { likelyPickupTime } from '@vtc/core/orders/agenda';
import type { OrderFields } from '@vtc/core/orders/order';
import { type ReactNode, useState } from 'react';
import { useSave } from '../../../data/use-save';
import { FormScreen } from '../../../forms/form-screen';
import { useDraftForm } from '../../../forms/use-draft-form';
import { replaceScreen } from '../../../navigation/navigate';
import { usePorts } from '../../../session/contexts';
import { Button } from '../../../ui/button';
import { useProfile } from '../../profile/use-profile';
import { createOrderCommand } from '../commands';
import { asTyped, getOrderFormSchema } from './order-form';
import { RideFields } from './ride-fields';
import { TimeNotices } from './time-notices';

interface NewOrderEditorProps {
  title: string;
  /** Tells apart the unsaved typing of editors that were opened from different places. */
  origin: string;
  fields: Partial<OrderFields>;
  notBefore?: Instant;
}

export function NewOrderEditor({
  title,
  origin,
  fields,
  notBefore,
}: NewOrderEditorProps): ReactNode {
  const { clock, newId } = usePorts();
  const { priceBasis, timeZone } = useProfile();
  const [orderId] = useState(() => newId());
  const now = clock.now();
  const scheduledAt = likelyPickupTime(notBefore && notBefore > now ? notBefore : now);
  const form = useDraftForm(
    `newOrder.${origin}`,
    getOrderFormSchema(timeZone),
    asTyped({ priceBasis, ...fields, scheduledAt }, timeZone),
    { pinnedField: 'scheduledAt' },
  );

  const book = useSave(
    (save, order: OrderFields & { draft?: true }) =>
      save(createOrderCommand, { body: { ...order, id: orderId, bookedAt: clock.now() } }),
    {
      onDone: form.draft.forget,
      navigateOnDone: () => replaceScreen('Order', { orderId }),
    },
  );

  return (
    <FormScreen title={title} form={form} action={book}>
      <RideFields form={form} timeNotices={<TimeNotices form={form} orderId={orderId} />} />
      <Button
        label="Garder en brouillon"
        variant="secondary"
        onPress={form.handleSubmit((order) => book.run({ ...order, draft: true }))}
      />
    </FormScreen>
  );
}
