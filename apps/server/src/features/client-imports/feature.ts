import type { Feature } from '../feature';

export const clientImportFeature: Feature = {};
