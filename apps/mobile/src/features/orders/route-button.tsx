import type { BookingOrder } from '@vtc/core/orders/order';
import { type Destination, type MapsApp, routeLink } from '@vtc/core/orders/route-link';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useNote } from '../../data/use-note';
import { useSharing } from '../../data/use-sharing';
import { Button, IconButton } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Choice, type Option } from '../../ui/choice';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { usePremium } from '../premium/use-premium';

const MAPS_APPS: Option<MapsApp>[] = [
  { value: 'waze', label: 'Waze' },
  { value: 'google', label: 'Google Maps' },
  ...(Platform.OS === 'android' ? [] : [{ value: 'apple', label: 'Plans' } as const]),
];

function destinationsOf(order: BookingOrder): (Destination & { title: string })[] {
  const { pickup, pickupCoordinates, stops, dropoff, dropoffCoordinates } = order;
  return [
    { title: 'Vers la prise en charge', address: pickup, coordinates: pickupCoordinates },
    ...stops.map((address, index) => ({
      title: `Vers l’étape ${index + 1}`,
      address,
      coordinates: null,
    })),
    ...(dropoff
      ? [{ title: 'Vers la destination', address: dropoff, coordinates: dropoffCoordinates }]
      : []),
  ];
}

function RouteSheet({ order, onClose }: { order: BookingOrder; onClose(): void }): ReactNode {
  const { openLink } = useSharing();
  const [rememberedApp, rememberApp] = useNote<MapsApp>('mapsApp');
  const app = rememberedApp ?? 'waze';

  function driveTo(destination: Destination): void {
    openLink(routeLink(app, destination));
    onClose();
  }

  return (
    <Sheet title="Itinéraire" onClose={onClose}>
      <Choice
        label="Application de navigation"
        options={MAPS_APPS}
        value={app}
        onChange={rememberApp}
      />
      <Rows>
        {destinationsOf(order).map((destination) => (
          <Row
            key={destination.title}
            title={destination.title}
            detail={destination.address}
            onPress={() => driveTo(destination)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}

export function RouteButton({
  order,
  iconOnly,
}: {
  order: BookingOrder;
  iconOnly?: boolean;
}): ReactNode {
  const { isPremium, ifPremium } = usePremium();
  const [isOpen, setOpen] = useState(false);
  const icon = isPremium ? Navigation : Lock;
  const openSheet = (): void =>
    ifPremium('L’itinéraire fait partie de Premium.', () => setOpen(true));
  return (
    <>
      {iconOnly ? (
        <IconButton label="Itinéraire" icon={icon} onPress={openSheet} />
      ) : (
        <Button variant="tile" label="Itinéraire" icon={icon} onPress={openSheet} />
      )}
      {isOpen && <RouteSheet order={order} onClose={() => setOpen(false)} />}
    </>
  );
}
