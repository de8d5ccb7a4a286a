import type { Feature } from '../feature';

export const flatFareFeature: Feature = {};
