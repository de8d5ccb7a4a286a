import type { Feature } from '../feature';

export const quoteFeature: Feature = {};
