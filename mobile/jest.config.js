const transformed = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'nanoid',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  transformIgnorePatterns: [
    `/node_modules/(?!${transformed.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  // The first test of a cold run waits for the whole app to be compiled.
  testTimeout: 180_000,
  collectCoverageFrom: [
    '{app,components,lib}/**/*.{ts,tsx}',
    '!**/*.web.*',
    '!**/*.d.ts',
    '!**/__tests__/**',
  ],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { statements: 85, branches: 77, functions: 81, lines: 86 } },
};
