import type { Feature } from '../feature';

export const invoiceFeature: Feature = {};
