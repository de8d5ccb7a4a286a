import type { Routes } from '../route';

export const lookupRoutes = {} as const satisfies Routes;

export const lookupProblems = {};
