import type { Feature } from '../feature';

export const calendarFeedFeature: Feature = {};
