import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { hookTimeout: 15 * 60_000, expect: { requireAssertions: true } },
});
