import type { Feature } from '../feature';

export const creditNoteFeature: Feature = {};
