import type { Routes } from '../route';

export const calendarFeedRoutes = {} as const satisfies Routes;

export const calendarFeedProblems = {};
