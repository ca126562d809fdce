import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'contract/test/**/*.test.ts',
      'backend/test/**/*.test.ts',
      'test/integration/**/*.test.ts',
    ],
    globalSetup: 'backend/test/support/templateDatabase.ts',
    setupFiles: 'test/support/propertySeed.ts',
    // Each worker's backend holds up to 15 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000 } },
  },
});
