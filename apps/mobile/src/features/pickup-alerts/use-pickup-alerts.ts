import type { PickupAlert } from '@vtc/core/pickup-alerts/plan-alerts';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useRef } from 'react';
import { usePorts } from '../../session/contexts';
import { usePushPermission } from '../notifications/use-push-permission';
import { useAlertPlan } from './use-alert-plan';

/** Keeps the phone's pending alerts in step with its rides, whoever changes them. */
export function usePickupAlerts(): void {
  const { alarms } = usePorts();
  const { permission } = usePushPermission();
  const { data: plan } = useAlertPlan();
  const held = useRef<PickupAlert[] | null>(null);

  useEffect(() => {
    if (!plan || !permission) return;
    const alerts = permission === 'granted' ? plan : [];
    if (isEqual(alerts, held.current)) return;
    held.current = alerts;
    // The plan is read again each minute, which retries a failure.
    alarms.replaceAll(alerts).catch(() => {
      held.current = null;
    });
  }, [alarms, permission, plan]);
}
