import type { Routes } from '../route';

export const paymentRoutes = {} as const satisfies Routes;

export const paymentProblems = {};
