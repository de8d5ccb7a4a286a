import type { Feature } from '../feature';

export const documentFeature: Feature = {};
