import { takesDeposit } from '@vtc/core/invoices/bill-deposit';
import type { BookingOrder } from '@vtc/core/orders/order';
import { allows, BOOKED, isBookedAhead } from '@vtc/core/orders/order-life';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useNow } from '../../data/use-now';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { ProblemNotice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { PremiumBadge } from '../premium/premium-badge';
import { usePremium } from '../premium/use-premium';
import { useOrderStep } from './use-order-step';

export function OrderMenu({ order }: { order: BookingOrder }): ReactNode {
  const step = useOrderStep(order);
  const { isPremium } = usePremium();
  const hasStarted = order.scheduledAt <= useNow();
  const { id: orderId, status } = order;
  const canResume = status === 'done' && allows(order, 'restore') && isBookedAhead(order);
  // Without a fee, restoring is the screen's main action.
  const isInvoiceableCancellation = status === 'cancelled' && allows(order, 'invoice');
  return (
    <>
      <Rows>
        {hasStarted && BOOKED.includes(status) && (
          <Row
            icon={Check}
            title="Terminer la course"
            detail="Vous la facturerez plus tard."
            onPress={() => step.run({ type: 'complete' })}
          />
        )}
        {order.dropoff && (
          <Row
            icon={ArrowLeftRight}
            title="Créer le retour"
            onPress={() => navigate('OrderEditor', { orderId, copy: 'return' })}
          />
        )}
        <Row
          icon={Copy}
          title="Dupliquer"
          onPress={() => navigate('OrderEditor', { orderId, copy: 'duplicate' })}
        />
        <Row icon={Repeat} title="Répéter" onPress={() => navigate('RepeatOrder', { orderId })} />
        {!hasStarted && allows(order, 'handOver') && (
          <Row
            icon={Handshake}
            title="Confier à un partenaire"
            trailing={!isPremium && <PremiumBadge />}
            onPress={() => navigate('Handover', { orderId })}
          />
        )}
        {!hasStarted && status !== 'done' && takesDeposit(order) && (
          <Row
            icon={HandCoins}
            title="Demander un acompte"
            onPress={() => navigate('DepositInvoice', { orderId })}
          />
        )}
        {canResume && (
          <Row
            icon={Undo2}
            title="Rouvrir la course"
            onPress={() => step.run({ type: 'restore' })}
          />
        )}
        {isInvoiceableCancellation && allows(order, 'restore') && (
          <Row
            icon={Undo2}
            title="Rétablir la course"
            detail="Les frais d’annulation seront retirés."
            onPress={() => step.run({ type: 'restore' })}
          />
        )}
      </Rows>
      <ProblemNotice problem={step.problem} />
    </>
  );
}
