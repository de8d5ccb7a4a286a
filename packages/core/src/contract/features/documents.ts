import type { Routes } from '../route';

export const documentRoutes = {} as const satisfies Routes;

export const documentProblems = {};
