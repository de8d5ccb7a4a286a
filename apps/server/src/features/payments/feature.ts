import type { Feature } from '../feature';

export const paymentFeature: Feature = {};
