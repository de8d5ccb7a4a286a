import type { UseQueryResult } from '@tanstack/react-query';
import { TO_DRIVE } from '@vtc/core/orders/agenda';
import { MOST_ALERTS, type PickupAlert, planAlerts } from '@vtc/core/pickup-alerts/plan-alerts';
import { and, gt, inArray } from 'drizzle-orm';
import { useLocalQuery } from '../../data/use-local-query';
import { useNote } from '../../data/use-note';
import { useNow } from '../../data/use-now';
import { usePorts } from '../../session/contexts';
import { passengerNameOf, selectRides } from '../orders/rides';
import { orders } from '../orders/tables';
import { useProfile } from '../profile/use-profile';

const USUAL_LEAD_MINUTES = 60;

/** In minutes before the pickup. */
export type Lead = number | 'off';

export function useLead(): [Lead, (lead: Lead) => void] {
  const [chosen, choose] = useNote<Lead>('pickupAlerts.lead');
  return [chosen ?? USUAL_LEAD_MINUTES, choose];
}

export function useAlertPlan(): UseQueryResult<PickupAlert[]> {
  const { clock } = usePorts();
  const { timeZone } = useProfile();
  const [lead] = useLead();
  return useLocalQuery(['pickup alerts', lead, timeZone, useNow()], async (db) => {
    if (lead === 'off') return [];
    const now = clock.now();
    const isAhead = gt(orders.scheduledAt, now);
    const rides = await selectRides(db, and(inArray(orders.status, TO_DRIVE), isAhead)).limit(
      MOST_ALERTS,
    );
    const pickups = rides.map((ride) => ({ ...ride, passengerName: passengerNameOf(ride) }));
    return planAlerts(pickups, { now, timeZone, leadMinutes: lead });
  });
}
