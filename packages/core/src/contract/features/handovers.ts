import type { Routes } from '../route';

export const handoverRoutes = {} as const satisfies Routes;

export const handoverProblems = {};
