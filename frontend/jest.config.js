/** Packages published only as ES modules, which Babel must transform too. */
const ES_MODULE_PACKAGES = ['@neaps', 'flatbush', 'uuid'];
/** React Native's renderer is 700 kB of compiled CommonJS. */
const PRECOMPILED_PATH = '/react-native/Libraries/Renderer/implementations/';

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    preset,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Its `exports` field has no entry for `require`.
      '^@neaps/tide-predictor$': '<rootDir>/../node_modules/@neaps/tide-predictor/dist/index.js',
    },
    transformIgnorePatterns: [
      PRECOMPILED_PATH,
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ),
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // A file's first test also transforms the whole app.
  testTimeout: 240_000,
  maxWorkers: '100%',
  // A worker retains about 100 MB per test file.
  workerIdleMemoryLimit: '1500MB',
};
