import {defineConfig} from 'vitest/config';

// Tests that render React Native components or load native libraries run under Jest instead.
const PROJECT_NAMES = ['unit', 'server', 'browser', 'realData'];

export default defineConfig({
  test: {
    projects: PROJECT_NAMES.map(name => ({
      test: {
        name,
        include: [`test/${name}/**/*.test.ts`],
        globals: true,
        testTimeout: 120_000,
        hookTimeout: 240_000,
      },
    })),
  },
});
