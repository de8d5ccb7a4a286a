import { formatDay } from '@vtc/core/calendar/format-dates';
import { dayAt, wallTimeAt } from '@vtc/core/calendar/time-zone';
import type { Handover, HandoverStatus } from '@vtc/core/handovers/handover';
import Inbox from 'lucide-react-native/icons/inbox';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect } from 'react';
import { useAction } from '../../data/use-action';
import { navigate } from '../../navigation/navigate';
import { useWorkspace } from '../../session/contexts';
import { Amount } from '../../ui/amount';
import { Badge, type BadgeProps } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { ProblemNotice } from '../../ui/notice';
import { PagedList } from '../../ui/paged-list';
import { RouteRow } from '../../ui/route-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NotificationsPrompt } from '../notifications/notifications-prompt';
import { placesOf } from '../orders/rides';
import { useProfile } from '../profile/use-profile';
import { OfferCard } from './offer-card';
import { useClosedOffers, useOpenHandovers } from './use-handovers';

const BADGES: Record<HandoverStatus, BadgeProps> = {
  pending: { label: 'En attente', tone: 'warning' },
  accepted: { label: 'Acceptée', tone: 'positive' },
  refused: { label: 'Refusée', tone: 'muted' },
  withdrawn: { label: 'Retirée', tone: 'muted' },
  expired: { label: 'Expirée', tone: 'muted' },
  cancelled: { label: 'Annulée', tone: 'danger' },
  returned: { label: 'Rendue', tone: 'muted' },
};

function OfferRow({
  offer: { ride, partnerName, price, status, orderId },
}: {
  offer: Handover;
}): ReactNode {
  const { time } = wallTimeAt(ride.scheduledAt, useProfile().timeZone);
  return (
    <RouteRow
      when={
        <Text variant="strong" tabular>
          {time}
        </Text>
      }
      title={partnerName}
      places={placesOf(ride)}
      amount={<Amount amount={price} />}
      badge={<Badge {...BADGES[status]} />}
      onPress={orderId ? () => navigate('Order', { orderId }) : undefined}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { timeZone } = useProfile();
  const { device } = useWorkspace();
  const { offers } = useOpenHandovers();
  const refresh = useAction(device.sync);
  useEffect(() => void device.sync(), [device]);

  const header = (
    <Stack>
      <ProblemNotice problem={refresh.problem} />
      <NotificationsPrompt>Soyez prévenu dès qu’une course vous est proposée.</NotificationsPrompt>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </Stack>
  );
  const empty = (
    <EmptyState
      icon={Inbox}
      title="Aucune course reçue"
      hint="Les courses que vos partenaires vous proposent arrivent ici."
    />
  );

  return (
    <Screen
      title="Courses reçues"
      scrolls={false}
      actions={<IconButton label="Actualiser" icon={RefreshCw} onPress={refresh.run} />}
    >
      <PagedList
        list={useClosedOffers()}
        header={header}
        empty={offers.length > 0 ? undefined : empty}
        keyOf={({ record }) => record.id}
        groupOf={({ record }) => formatDay(dayAt(record.ride.scheduledAt, timeZone))}
        renderItem={({ record }) => <OfferRow offer={record} />}
      />
    </Screen>
  );
}
