import { TO_DRIVE } from '@vtc/core/orders/agenda';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rows } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { useColors } from '../../ui/theme';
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
  const { surface, rule } = useColors();
  if (rides.length === 0) return null;
  return (
    <Section title={title} aside={aside}>
      <Rows>
        {rides.map(({ order, client }) => (
          <Inline key={order.id} gap="none" align="stretch">
            <Stack grow>
              <OrderRow
                order={order}
                name={(offersRoute && order.passengerName) || client.name}
                showsDay={showsDay}
                hidesPrice={offersRoute}
              />
            </Stack>
            {offersRoute && TO_DRIVE.includes(order.status) && (
              <View style={[styles.route, { backgroundColor: surface, borderColor: rule }]}>
                <RouteButton order={order} iconOnly />
              </View>
            )}
          </Inline>
        ))}
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  route: { justifyContent: 'center', borderTopWidth: 1, borderLeftWidth: 1 },
});
