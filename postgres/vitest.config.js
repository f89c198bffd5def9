import { defineConfig } from 'vitest/config';
import usual from '../vitest.config.js';

export default defineConfig({
  test: {
    ...usual.test,
    include: ['{postgres,services,packages/sync}/**/*.test.ts'],
    // The server compiles its schemas and a phone cannot, so each suite runs them one way.
    setupFiles: [...usual.test.setupFiles, 'services/api/src/cli/compile-schemas.ts'],
  },
});
