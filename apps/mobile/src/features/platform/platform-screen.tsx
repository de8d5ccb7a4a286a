import { routes } from '@vtc/core/contract/routes';
import type { PlatformAccess } from '@vtc/core/platform/connection';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../data/use-server-query';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { ConnectionSign } from './connection-sign';
import { NoPlatform } from './no-platform';
import { OptIn } from './opt-in';
import { TransmissionList } from './transmission-list';
import { SCREEN_TITLE } from './wording';

function screenFor({ platformName, connection }: PlatformAccess): ReactNode {
  if (!platformName) return <NoPlatform />;
  if (!connection) return <OptIn platformName={platformName} />;
  return (
    <Screen title={SCREEN_TITLE} scrolls={false}>
      <TransmissionList header={<ConnectionSign platformName={platformName} {...connection} />} />
    </Screen>
  );
}

export function PlatformScreen(): ReactNode {
  const access = useServerQuery(routes.getPlatformAccess, {}, { keep: true });
  return (
    <Loaded query={access} screenTitle={SCREEN_TITLE}>
      {screenFor}
    </Loaded>
  );
}

/** For a driver who has opted out. */
export function PastTransmissionsScreen(): ReactNode {
  return (
    <Screen title="Envois précédents" scrolls={false}>
      <TransmissionList />
    </Screen>
  );
}
