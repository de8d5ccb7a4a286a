import type { Feature } from '../feature';

export const sendingFeature: Feature = {};
