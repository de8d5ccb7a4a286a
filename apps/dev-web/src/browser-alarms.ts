import type { Clock } from '@vtc/core/calendar/clock';
import { minutesBetween } from '@vtc/core/calendar/instant';
import type { PickupAlert } from '@vtc/core/pickup-alerts/plan-alerts';
import type { Alarms } from '@vtc/mobile/src/ports/alarms';
import { showLocalNotification } from './browser-push';

const CHECK_EVERY_MS = 1_000;

const pending = (): PickupAlert[] => JSON.parse(localStorage.getItem('alarms') ?? '[]');
const hold = (alerts: readonly PickupAlert[]): void =>
  localStorage.setItem('alarms', JSON.stringify(alerts));

/** Rings by the dev clock, while the page is open. `localStorage.alarms` lists what is pending. */
export function browserAlarms(clock: Clock): Alarms {
  function ringThoseDue(): void {
    const now = clock.now();
    const due = pending().findLast(({ ringsAt }) => ringsAt <= now);
    if (!due) return;
    hold(pending().filter(({ ringsAt }) => ringsAt > now));
    const wasJumpedOver = minutesBetween(due.ringsAt, now) > 1;
    if (!wasJumpedOver) showLocalNotification(due);
  }

  setInterval(ringThoseDue, CHECK_EVERY_MS);
  return {
    async replaceAll(alerts) {
      ringThoseDue();
      hold(alerts.filter(({ isDue }) => !isDue));
    },
    erase: async () => hold([]),
  };
}
