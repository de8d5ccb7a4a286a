import type { Routes } from '../route';

export const partnerRoutes = {} as const satisfies Routes;

export const partnerProblems = {};
