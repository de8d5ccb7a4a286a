import type { BookingOrder } from '@vtc/core/orders/order';
import type { ReactNode } from 'react';
import { NotificationsPrompt } from '../notifications/notifications-prompt';
import { usePushPermission } from '../notifications/use-push-permission';
import { useAlertPlan } from './use-alert-plan';

/** Offers this ride's alert to a driver who has never been asked for the permission. */
export function PickupAlertPrompt({ order }: { order: BookingOrder }): ReactNode {
  const { permission } = usePushPermission();
  const wouldRing = useAlertPlan().data?.some(({ id }) => id === order.id);
  if (permission !== 'undetermined' || !wouldRing) return null;
  return <NotificationsPrompt>Recevez un rappel avant cette course.</NotificationsPrompt>;
}
