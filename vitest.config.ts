import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const common = {
  setupFiles: ['packages/core/test/seed-properties.ts'],
  // Loading the code costs more than most files' tests. Each still has its own server and data.
  isolate: false,
  // These only end a test that hangs. No test measures time.
  testTimeout: 180_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 30_000 } },
};

const withDatabase = { ...common, globalSetup: 'apps/server/test/support/template-database.ts' };

const EXTENDED_TESTS = 'apps/*/test/{faults,production}/**/*.test.ts';

export default defineConfig({
  test: {
    // More workers would run out of PostgreSQL's default hundred connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { test: { ...common, name: 'rules', include: ['{apps,packages}/*/src/**/*.test.ts'] } },
      {
        test: {
          ...withDatabase,
          name: 'server',
          include: ['apps/*/test/**/*.test.ts'],
          exclude: [EXTENDED_TESTS],
        },
      },
      { test: { ...withDatabase, name: 'extended', include: [EXTENDED_TESTS] } },
    ],
  },
});
