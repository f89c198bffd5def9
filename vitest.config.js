import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,services,simulation}/**/*.test.ts'],
    setupFiles: ['scripts/seed-property-tests.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
