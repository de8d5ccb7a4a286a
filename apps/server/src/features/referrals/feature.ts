import type { Feature } from '../feature';

export const referralFeature: Feature = {};
