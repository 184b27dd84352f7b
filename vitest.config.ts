import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['rules/test/**/*.test.ts', 'server/test/**/*.test.ts'],
    setupFiles: ['rules/test/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
