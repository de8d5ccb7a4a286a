import type { Feature } from '../feature';

export const partnerFeature: Feature = {};
