import type { Routes } from '../route';

export const platformRoutes = {} as const satisfies Routes;

export const platformProblems = {};
