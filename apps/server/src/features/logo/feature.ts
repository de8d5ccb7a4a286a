import type { Feature } from '../feature';

export const logoFeature: Feature = {};
