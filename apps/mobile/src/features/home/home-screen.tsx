import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { openTab } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Dashboard } from '../dashboard/dashboard';
import { FranchiseNotice } from '../declarations/franchise-notice';
import { InboxNotice } from '../handovers/inbox-notice';
import { NewOrderButton } from '../orders/new-order-button';
import { VtcRegistrationNotice } from '../orders/vtc-registration-notice';
import { SyncIndicator } from '../sync/sync-indicator';
import { CurrentRideSign } from './current-ride-sign';
import type { Agenda } from './read-agenda';
import { Timeline } from './timeline';
import { useAgenda } from './use-agenda';

function Rides({ hasOrders, current, earlier, today, later, toInvoice }: Agenda): ReactNode {
  if (!hasOrders) {
    return (
      <>
        <InboxNotice />
        <FranchiseNotice />
        <EmptyState
          icon={CarFront}
          title="Créez votre premier bon de commande"
          hint="Son justificatif s’ouvrira ici d’un geste, même sans réseau."
        />
      </>
    );
  }
  return (
    <>
      <VtcRegistrationNotice />
      {current && <CurrentRideSign ride={current} />}
      <InboxNotice />
      <FranchiseNotice />
      <Timeline title="Aujourd’hui" rides={today} offersRoute />
      <Timeline
        title="À venir"
        rides={later}
        showsDay
        offersRoute
        aside={
          <Button
            variant="link"
            label="Tout le planning"
            onPress={() => openTab('Orders', { filter: 'upcoming' })}
          />
        }
      />
      <Timeline
        title="À facturer"
        rides={toInvoice.latest}
        showsDay
        aside={
          <Button
            variant="link"
            label={`Tout voir (${toInvoice.count})`}
            onPress={() => openTab('Orders', { filter: 'toInvoice' })}
          />
        }
      />
      <Timeline title="Plus tôt aujourd’hui" rides={earlier} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const agenda = useAgenda();
  return (
    <Screen title="Accueil" actions={<SyncIndicator />} footer={<NewOrderButton />}>
      <Loaded query={agenda}>{(loaded) => <Rides {...loaded} />}</Loaded>
      <Dashboard />
    </Screen>
  );
}
