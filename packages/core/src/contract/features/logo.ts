import type { Routes } from '../route';

export const logoRoutes = {} as const satisfies Routes;

export const logoProblems = {};
