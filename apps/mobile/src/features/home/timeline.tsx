import { TO_DRIVE } from '@vtc/core/orders/agenda';
import type { ReactNode } from 'react';
import { Rows } from '../../ui/card';
import { RowWithAction } from '../../ui/row';
import { Section } from '../../ui/section';
import { OrderRow } from '../orders/order-row';
import type { Ride } from '../orders/rides';
import { RouteButton } from '../orders/route-button';

interface TimelineProps {
  title: string;
  rides: Ride[];
  aside?: ReactNode;
  showsDay?: boolean;
  offersRoute?: boolean;
}

export function Timeline({ title, rides, aside, showsDay, offersRoute }: TimelineProps): ReactNode {
  if (rides.length === 0) return null;
  return (
    <Section title={title} aside={aside}>
      <Rows>
        {rides.map(({ order, client }) => (
          <RowWithAction
            key={order.id}
            action={
              offersRoute &&
              TO_DRIVE.includes(order.status) && <RouteButton order={order} iconOnly />
            }
          >
            <OrderRow
              order={order}
              name={(offersRoute && order.passengerName) || client.name}
              showsDay={showsDay}
              hidesPrice={offersRoute}
            />
          </RowWithAction>
        ))}
      </Rows>
    </Section>
  );
}
