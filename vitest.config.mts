import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,engine,dev}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'src/services/native/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
