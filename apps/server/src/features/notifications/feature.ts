import type { Feature } from '../feature';

export const notificationFeature: Feature = {};
