import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { configDefaults, defineConfig } from 'vitest/config';

const BACKEND_DIRECTORIES = ['backend/src', 'bench', 'dev/server'];

const BACKEND_OPTIONS = {
  globalSetup: 'test/create-template-database.ts',
  // Native addons abort the process when two worker threads load them.
  pool: 'forks',
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

/** The test files of a worker share its modules, so each is imported once. */
const SHARED_MODULE_OPTIONS = {
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  unstubGlobals: true,
};

const MOCK_CALL_PATTERN = /\bvi\.(mock|doMock|resetModules|useFakeTimers|setSystemTime)\(/;

/** Lists the test files that mock modules or timers, which need a process of their own. */
function listMockingFiles(directory: string): string[] {
  return readdirSync(new URL(directory, import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.test.ts'))
    .map((fileName) => path.join(directory, fileName))
    .filter((filePath) =>
      MOCK_CALL_PATTERN.test(readFileSync(new URL(filePath, import.meta.url), 'utf8')),
    );
}

const mockingFiles = ['domain/src', ...BACKEND_DIRECTORIES].flatMap(listMockingFiles);
const exclude = [...configDefaults.exclude, ...mockingFiles];

export default defineConfig({
  test: {
    projects: [
      {
        name: 'domain',
        include: ['domain/**/*.test.ts'],
        exclude,
        testTimeout: 30_000,
        ...SHARED_MODULE_OPTIONS,
      },
      {
        name: 'backend',
        include: BACKEND_DIRECTORIES.map((directory) => `${directory}/**/*.test.ts`),
        exclude,
        ...BACKEND_OPTIONS,
        ...SHARED_MODULE_OPTIONS,
      },
      { name: 'isolated', include: mockingFiles, ...BACKEND_OPTIONS },
    ].map((test) => ({ test })),
  },
});
