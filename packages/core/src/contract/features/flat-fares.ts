import type { Routes } from '../route';

export const flatFareRoutes = {} as const satisfies Routes;

export const flatFareProblems = {};
