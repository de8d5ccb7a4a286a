import { ANDROID_CHANNEL_ID } from '@vtc/core/notifications/notification';
import type { PickupAlert } from '@vtc/core/pickup-alerts/plan-alerts';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import * as Notifications from 'expo-notifications';
import type { Alarms } from '../ports/alarms';

/** Takes the place of any pending notification with the same identifier. */
function schedule({ id, ringsAt, title, body, opens }: PickupAlert): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: opens, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Date.parse(ringsAt),
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

// One plan at a time. Cancelling everything first would leave no alert if the app were closed midway.
const replaceAll = limitAsync(async (alerts: readonly PickupAlert[]): Promise<void> => {
  const plannedIds = new Set(alerts.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!plannedIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await Promise.all(alerts.filter(({ isDue }) => !isDue).map(schedule));
}, 1);

export const nativeAlarms: Alarms = {
  replaceAll,
  erase: () => replaceAll([]).then(Notifications.dismissAllNotificationsAsync),
};
