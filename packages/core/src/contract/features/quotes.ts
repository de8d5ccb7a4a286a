import type { Routes } from '../route';

export const quoteRoutes = {} as const satisfies Routes;

export const quoteProblems = {};
