import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': new URL('apps/mobile/src', import.meta.url).pathname } },
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // Every test server has its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
