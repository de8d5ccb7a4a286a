import type { Feature } from '../feature';

export const platformFeature: Feature = {};
