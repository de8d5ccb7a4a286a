import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import { formatDuration } from '@vtc/core/orders/duration';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { Inline, Stack } from '../../ui/layout';
import { RouteLine } from '../../ui/route-line';
import { Text } from '../../ui/text';
import { useProfile, useToday } from '../profile/use-profile';
import { formatRideDay } from './ride-day';
import { passengerNameOf, placesOf, type Ride } from './rides';

/** When, who and where, for the sign. `aside` stands opposite the time. */
export function RideSummary({ ride, aside }: { ride: Ride; aside: ReactNode }): ReactNode {
  const { order, client } = ride;
  const { day, time } = wallTimeAt(order.scheduledAt, useProfile().timeZone);
  const particulars = compact([
    order.passengerName && client.name,
    order.passengers > 1 && `${order.passengers} passagers`,
    order.travelNumber,
    order.kind === 'hourlyHire' && 'Mise à disposition',
    order.durationMinutes && formatDuration(order.durationMinutes),
  ]);
  return (
    <Stack>
      <Inline spread wrap align="flex-start">
        <Stack gap="none">
          <Text variant="label" color="muted">
            {formatRideDay(day, useToday())}
          </Text>
          <Text variant="display" tabular>
            {time}
          </Text>
        </Stack>
        {aside}
      </Inline>
      <RouteLine places={placesOf(order)} />
      <Stack gap="none">
        <Text variant="heading">{passengerNameOf(ride)}</Text>
        {particulars.length > 0 && (
          <Text variant="caption" color="muted">
            {particulars.join(' · ')}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
