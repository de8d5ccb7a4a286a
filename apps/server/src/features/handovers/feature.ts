import type { Feature } from '../feature';

export const handoverFeature: Feature = {};
