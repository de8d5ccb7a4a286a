import type { Routes } from '../route';

export const premiumRoutes = {} as const satisfies Routes;

export const premiumProblems = {};
