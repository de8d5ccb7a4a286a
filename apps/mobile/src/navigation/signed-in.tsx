import { APP_NAME } from '@vtc/core/app-name';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useRecord } from '../data/use-local-query';
import { usePush } from '../features/notifications/use-push';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { usePickupAlerts } from '../features/pickup-alerts/use-pickup-alerts';
import { usePremiumUpkeep } from '../features/premium/use-premium-upkeep';
import { profileCollection } from '../features/profile/tables';
import { ProfileContext } from '../features/profile/use-profile';
import { FirstSyncScreen } from '../features/sync/first-sync-screen';
import { useBackgroundSync } from '../features/sync/use-background-sync';
import { hasSyncedAtom } from '../session/atoms';
import { useWorkspace } from '../session/contexts';
import { Loaded } from '../ui/loaded';
import { Navigator } from './navigator';

/** What runs for as long as the app is open, whatever the screen. */
function Upkeep(): null {
  usePush();
  usePremiumUpkeep();
  usePickupAlerts();
  return null;
}

export function SignedIn(): ReactNode {
  useBackgroundSync();
  const hasSynced = useAtomValue(hasSyncedAtom);
  const profile = useRecord(profileCollection, useWorkspace().session.driverId);

  if (!hasSynced) return <FirstSyncScreen />;
  if (profile.isPending) return null;
  if (profile.data === null) return <OnboardingScreen />;
  return (
    <Loaded query={profile} screenTitle={APP_NAME}>
      {(value) => (
        <ProfileContext value={value}>
          <Navigator>
            <Upkeep />
          </Navigator>
        </ProfileContext>
      )}
    </Loaded>
  );
}
