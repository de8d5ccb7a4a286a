import type { Routes } from '../route';

export const declarationRoutes = {} as const satisfies Routes;

export const declarationProblems = {};
