import type { Routes } from '../route';

export const sendingRoutes = {} as const satisfies Routes;

export const sendingProblems = {};
