import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{domain,server}/src/**/*.test.ts',
      'e2e/{simulation,faults}/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
