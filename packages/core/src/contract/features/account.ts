import type { Routes } from '../route';

export const accountRoutes = {} as const satisfies Routes;

export const accountProblems = {};
