import { routes } from '@vtc/core/contract/routes';
import type { PlatformAccess } from '@vtc/core/platform/connection';
import { isWithoutVat } from '@vtc/core/vat/territory-rates';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../data/use-server-query';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { useProfile } from '../profile/use-profile';
import { ConnectionSign } from './connection-sign';
import { NoPlatform } from './no-platform';
import { NotConcerned } from './not-concerned';
import { OptIn } from './opt-in';
import { TransmissionList } from './transmission-list';
import { SCREEN_TITLE } from './wording';

function screenFor({ platformName, connection }: PlatformAccess, postcode: string): ReactNode {
  if (!connection && isWithoutVat(postcode)) return <NotConcerned />;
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
  const { postcode } = useProfile().address;
  return (
    <Loaded query={access} screenTitle={SCREEN_TITLE}>
      {(offered) => screenFor(offered, postcode)}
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
