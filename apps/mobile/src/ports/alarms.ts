import type { PickupAlert } from '@vtc/core/pickup-alerts/plan-alerts';

/**
 * Notifications that the phone raises by itself, with no network and with the app closed. The system
 * treats them as it does pushes, so their permission and their taps go through the `Push` port.
 */
export interface Alarms {
  /** Cancels the pending alerts that are not in `alerts`, and schedules those that are not due. */
  replaceAll(alerts: readonly PickupAlert[]): Promise<void>;
  /** Also takes away those that have rung and are still showing. */
  erase(): Promise<void>;
}
