import type { Feature } from '../feature';

export const declarationFeature: Feature = {};
