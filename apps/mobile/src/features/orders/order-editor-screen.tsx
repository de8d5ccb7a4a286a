import type { Id } from '@vtc/core/identifiers/id';
import { expectedEnd } from '@vtc/core/orders/agenda';
import { duplicateOf, returnTripOf } from '@vtc/core/orders/copy-ride';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { Loaded } from '../../ui/loaded';
import { NewOrderEditor } from './editor/new-order-editor';
import { SavedOrderEditor } from './editor/saved-order-editor';
import { orderCollection } from './tables';

interface OrderEditorProps {
  /** The order to edit or, with `copy`, to start a new one from. */
  orderId?: Id;
  copy?: 'duplicate' | 'return';
  /** For a new order. */
  clientId?: Id;
}

function editorFrom(order: BookingOrder, copy: OrderEditorProps['copy']): ReactNode {
  const origin = `${copy}.${order.id}`;
  if (copy === 'duplicate')
    return <NewOrderEditor title="Nouvelle course" origin={origin} fields={duplicateOf(order)} />;
  if (copy === 'return') {
    return (
      <NewOrderEditor
        title="Trajet retour"
        origin={origin}
        fields={returnTripOf(order)}
        notBefore={expectedEnd(order)}
      />
    );
  }
  return <SavedOrderEditor order={order} />;
}

export function OrderEditorScreen({ orderId, copy, clientId }: OrderEditorProps): ReactNode {
  const source = useRecord(orderCollection, orderId);
  if (!orderId)
    return (
      <NewOrderEditor title="Nouvelle course" origin={clientId ?? 'blank'} fields={{ clientId }} />
    );
  return (
    <Loaded query={source} screenTitle="Course">
      {(order) => editorFrom(order, copy)}
    </Loaded>
  );
}
