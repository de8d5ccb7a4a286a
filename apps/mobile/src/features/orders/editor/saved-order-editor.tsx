import type { BookingOrder, OrderFields } from '@vtc/core/orders/order';
import { orderReference } from '@vtc/core/orders/order-reference';
import { isEmptyObject } from 'es-toolkit/predicate/isEmptyObject';
import { ok } from 'neverthrow';
import type { ReactNode } from 'react';
import { useSave } from '../../../data/use-save';
import { changedFields } from '../../../forms/changed-fields';
import { FormScreen } from '../../../forms/form-screen';
import { useDraftForm } from '../../../forms/use-draft-form';
import { goBack } from '../../../navigation/navigate';
import { useProfile } from '../../profile/use-profile';
import { changeOrderCommand } from '../commands';
import { asTyped, getOrderFormSchema } from './order-form';
import { RideFields } from './ride-fields';
import { TimeNotices } from './time-notices';

export function SavedOrderEditor({ order }: { order: BookingOrder }): ReactNode {
  const { timeZone } = useProfile();
  const schema = getOrderFormSchema(timeZone);
  const form = useDraftForm(`order.${order.id}`, schema, asTyped(order, timeZone));
  const edit = useSave(
    async (save, fields: OrderFields) => {
      // Compared with `initialValues`, not with `order`, which a sync may have updated since.
      const body = changedFields(schema.parse(form.initialValues), fields);
      if (isEmptyObject(body)) return ok();
      return save(changeOrderCommand, { params: { id: order.id }, body });
    },
    {
      onDone: form.draft.forget,
      navigateOnDone: goBack,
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
        timeNotices={<TimeNotices form={form} orderId={order.id} isSavedOrder />}
      />
    </FormScreen>
  );
}
