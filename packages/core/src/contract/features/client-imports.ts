import type { Routes } from '../route';

export const clientImportRoutes = {} as const satisfies Routes;

export const clientImportProblems = {};
