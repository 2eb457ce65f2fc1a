const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@noble',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/{app,native}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/test/support/lazyImportTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    // Compiled parts of those packages.
    'node_modules/.+/(lib/commonjs|Renderer/implementations)/.+\\.js$',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/': '<rootDir>/test/support/emptyIcon.ts',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^(victory-[a-z-]+)/es$': '$1',
  },
  // A mocked native component otherwise retains the tree of every earlier test.
  clearMocks: true,
  testTimeout: 180_000,
  maxWorkers: '100%',
};
