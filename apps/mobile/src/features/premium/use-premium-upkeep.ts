import { minutesBetween } from '@vtc/core/calendar/instant';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useNow } from '../../data/use-now';
import { isOfflineAtom } from '../../session/atoms';
import { usePorts, useWorkspace } from '../../session/contexts';
import { purchaseFlows } from './purchase-flows';
import { useEntitlement } from './use-premium';

const FRESH_MINUTES = 60;

/** Whenever the server is within reach, completes unfinished purchases and renews the entitlement. */
export function usePremiumUpkeep(): void {
  const { purchases } = usePorts();
  const { session } = useWorkspace();
  const isOffline = useAtomValue(isOfflineAtom);
  const now = useNow();
  const { data: entitlement, errorUpdateCount, refetch } = useEntitlement();
  const isOutdated = entitlement
    ? minutesBetween(entitlement.checkedAt, now) > FRESH_MINUTES
    : errorUpdateCount > 0;

  useEffect(() => {
    if (isOutdated && !isOffline) void refetch();
  }, [isOutdated, isOffline, refetch]);

  useEffect(() => {
    if (isOffline) return;
    void purchaseFlows(purchases, session)
      .completeUnfinished()
      .then((outcome) => outcome.map(() => refetch()));
  }, [isOffline, purchases, session, refetch]);
}
