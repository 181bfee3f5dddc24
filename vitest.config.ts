import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'backend',
          include: ['{backend,bench,dev/server}/**/*.test.ts'],
          globalSetup: 'test/create-template-database.ts',
          // Native addons abort the process when two worker threads load them.
          pool: 'forks',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
