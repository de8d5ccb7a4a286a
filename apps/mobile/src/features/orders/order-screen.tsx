import { isEditable } from '@vtc/core/orders/change-order';
import { orderReference } from '@vtc/core/orders/order-reference';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { HandoverNotice } from '../handovers/handover-notice';
import { CancelledDepositNotice, OrderInvoices } from '../invoices/order-invoices';
import { PickupAlertPrompt } from '../pickup-alerts/pickup-alert-prompt';
import { hasNextStep, NextStep } from './next-step';
import { orderBadge } from './order-badge';
import { OrderFacts } from './order-facts';
import { OrderMenu } from './order-menu';
import { OrderPrice } from './order-price';
import { PassengerMenu } from './passenger-menu';
import { RemoveOrder } from './remove-order';
import { RideSummary } from './ride-summary';
import { RideTiles } from './ride-tiles';
import { hasPrice } from './rides';
import { useRide } from './use-ride';

export function OrderScreen({ orderId }: { orderId: string }): ReactNode {
  const edit = (
    <IconButton
      label="Modifier"
      icon={Pencil}
      onPress={() => navigate('OrderEditor', { orderId })}
    />
  );
  return (
    <Loaded query={useRide(orderId)} screenTitle="Bon de commande">
      {(ride) => (
        <Screen
          title="Bon de commande"
          subtitle={orderReference(ride.order)}
          actions={isEditable(ride.order) && edit}
          footer={hasNextStep(ride.order) && <NextStep order={ride.order} />}
        >
          <Sign>
            <RideSummary ride={ride} aside={<Badge {...orderBadge(ride.order)} />} />
            <RideTiles ride={ride} />
          </Sign>
          <HandoverNotice order={ride.order} />
          <CancelledDepositNotice order={ride.order} />
          <PickupAlertPrompt order={ride.order} />
          {hasPrice(ride.order) && <OrderPrice order={ride.order} />}
          <OrderInvoices order={ride.order} />
          <PassengerMenu ride={ride} />
          <OrderFacts order={ride.order} />
          <OrderMenu order={ride.order} />
          <RemoveOrder order={ride.order} />
        </Screen>
      )}
    </Loaded>
  );
}
