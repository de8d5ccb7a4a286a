import type { Routes } from '../route';

export const orderRoutes = {} as const satisfies Routes;

export const orderProblems = {};
