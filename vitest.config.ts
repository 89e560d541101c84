import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,services,dev,bench,apps/web}/**/__tests__/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
