export type PushChannels = object;
