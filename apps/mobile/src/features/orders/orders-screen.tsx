import { dayAt } from '@vtc/core/calendar/time-zone';
import { countOf } from '@vtc/core/text/count-of';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import { type ReactNode, useState } from 'react';
import { navigate, openTab } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Choice } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { SearchInput } from '../../ui/input';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useProfile, useToday } from '../profile/use-profile';
import { SyncIndicator } from '../sync/sync-indicator';
import { NewOrderButton } from './new-order-button';
import { OrderRow } from './order-row';
import { formatRideDay } from './ride-day';
import { ORDER_FILTERS, type OrderFilter, useOrderList } from './use-order-list';

function CollapsedRides({ count }: { count: number }): ReactNode {
  return (
    <Rows>
      <Row
        icon={CalendarClock}
        title={`${countOf(count, 'course')} à partir de demain`}
        onPress={() => openTab('Orders', { filter: 'upcoming' })}
      />
    </Rows>
  );
}

export function OrdersScreen({ filter = 'all' }: { filter?: OrderFilter }): ReactNode {
  const { timeZone } = useProfile();
  const today = useToday();
  const [search, setSearch] = useState('');
  const { list, collapsedCount } = useOrderList(filter, search);
  const hint =
    search || filter !== 'all'
      ? 'Essayez un autre filtre, ou cherchez un client, un lieu, un vol ou un numéro.'
      : 'Chaque course a son bon de commande et son justificatif, même hors ligne.';

  return (
    <Screen
      title="Courses"
      scrolls={false}
      footer={<NewOrderButton />}
      actions={
        <>
          <SyncIndicator />
          <Button label="Devis" variant="link" onPress={() => navigate('Quotes')} />
        </>
      }
    >
      <SearchInput label="Rechercher une course" value={search} onChangeText={setSearch} />
      <Choice<OrderFilter>
        label="Filtrer les courses"
        options={ORDER_FILTERS}
        value={filter}
        onChange={(chosen) => openTab('Orders', { filter: chosen })}
        layout="scroll"
      />
      <PagedList
        scrollResetKey={`${filter} ${search}`}
        list={list}
        keyOf={({ order }) => order.id}
        groupOf={({ order }) => formatRideDay(dayAt(order.scheduledAt, timeZone), today)}
        renderItem={({ order, client }) => <OrderRow order={order} name={client.name} />}
        header={collapsedCount > 0 ? <CollapsedRides count={collapsedCount} /> : undefined}
        empty={<EmptyState icon={CarFront} title="Aucune course" hint={hint} />}
      />
    </Screen>
  );
}
