import type { Alarms } from '../ports/alarms';

export const nativeAlarms: Alarms = {};
