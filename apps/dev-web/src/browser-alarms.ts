import type { Clock } from '@vtc/core/calendar/clock';
import type { Alarms } from '@vtc/mobile/src/ports/alarms';

export function browserAlarms(_: Clock): Alarms {
  return {};
}
