import { dayAt, wallTimeAt } from '@vtc/core/calendar/time-zone';
import type { Id } from '@vtc/core/identifiers/id';
import { clashes, expectedEnd, type RideSlot } from '@vtc/core/orders/agenda';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { Notice } from '../../ui/notice';
import { useProfile } from '../profile/use-profile';
import { mayRunOn, selectRides } from './rides';

/** A warning only: the driver may know better, or mean to hand one of the two over. */
export function ClashNotice({ slot, orderId }: { slot: RideSlot; orderId?: Id }): ReactNode {
  const { timeZone } = useProfile();
  const lastDay = dayAt(expectedEnd(slot), timeZone);
  const { data: rides } = useLocalQuery(['open rides', lastDay], (db) =>
    selectRides(db, mayRunOn(lastDay, timeZone)),
  );
  const rival = rides?.find(({ order }) => order.id !== orderId && clashes(slot, order));
  if (!rival) return null;
  const { time } = wallTimeAt(rival.order.scheduledAt, timeZone);
  return (
    <Notice tone="warning">{`Cette course risque de chevaucher celle de ${time} (${rival.client.name}).`}</Notice>
  );
}
