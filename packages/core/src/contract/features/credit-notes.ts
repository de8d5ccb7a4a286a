import type { Routes } from '../route';

export const creditNoteRoutes = {} as const satisfies Routes;

export const creditNoteProblems = {};
