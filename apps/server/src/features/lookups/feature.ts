import type { Feature } from '../feature';

export const lookupFeature: Feature = {};
