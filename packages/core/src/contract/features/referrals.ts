import type { Routes } from '../route';

export const referralRoutes = {} as const satisfies Routes;

export const referralProblems = {};
