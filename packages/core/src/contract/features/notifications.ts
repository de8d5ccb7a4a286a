import type { Routes } from '../route';

export const notificationRoutes = {} as const satisfies Routes;

export const notificationProblems = {};
