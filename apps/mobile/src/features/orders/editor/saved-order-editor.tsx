import type { BookingOrder, OrderFields } from '@vtc/core/orders/order';
import { orderReference } from '@vtc/core/orders/order-reference';
import { type ReactNode, useState } from 'react';
import { useSave } from '../../../data/use-save';
import { changedFields } from '../../../forms/changed-fields';
import { FormScreen } from '../../../forms/form-screen';
import { useDraftForm } from '../../../forms/use-draft-form';
import { goBack } from '../../../navigation/navigate';
import { useProfile } from '../../profile/use-profile';
import { saveChanges } from '../save-changes';
import { asTyped, getOrderFormSchema } from './order-form';
import { RideFields } from './ride-fields';
import { TimeNotices } from './time-notices';

export function SavedOrderEditor({ order }: { order: BookingOrder }): ReactNode {
  const { timeZone } = useProfile();
  const schema = getOrderFormSchema(timeZone);
  // Changes are counted from the form as it opened, not from an order that a sync has since updated.
  const [opened] = useState(() => asTyped(order, timeZone));
  const form = useDraftForm(`order.${order.id}`, schema, opened);
  const edit = useSave(
    (save, fields: OrderFields) =>
      saveChanges(save, order, changedFields(schema.parse(opened), fields)),
    {
      onDone() {
        form.draft.forget();
        goBack();
      },
    },
  );

  return (
    <FormScreen
      title="Modifier la course"
      subtitle={orderReference(order)}
      form={form}
      action={edit}
    >
      <RideFields
        form={form}
        isSavedOrder
        timeNotices={<TimeNotices form={form} orderId={order.id} />}
      />
    </FormScreen>
  );
}
