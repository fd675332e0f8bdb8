import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: '*.check.ts',
  outputDir: '../../test-results/package',
  // The checks share one installation.
  workers: 1,
  timeout: 240_000,
});
