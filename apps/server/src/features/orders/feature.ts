import type { Feature } from '../feature';

export const orderFeature: Feature = {};
