import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/{src,test}/**/*.test.ts'],
    setupFiles: ['packages/core/test/seed-properties.ts'],
    // These only end a test that hangs. No test measures time.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
