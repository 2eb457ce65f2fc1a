import {defineConfig} from 'vitest/config';

// Tests that render React Native components or load native libraries run under Jest instead.
const PROJECT_NAMES = ['unit', 'server', 'browser', 'realData'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: PROJECT_NAMES.map(name => ({
      test: {
        name,
        include: [`test/${name}/**/*.test.ts`],
        globals: true,
        // No module keeps state between tests, so each worker loads the modules once.
        isolate: false,
        restoreMocks: true,
        testTimeout: 120_000,
        hookTimeout: 240_000,
      },
    })),
  },
});
