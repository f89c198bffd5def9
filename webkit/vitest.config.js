import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['webkit/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
