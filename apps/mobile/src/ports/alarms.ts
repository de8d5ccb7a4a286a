export type Alarms = object;
