const ES_MODULES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'gifted-charts-core',
  'nanoid',
  'immer',
  'react-redux',
  '@reduxjs',
  'firebase',
  '@firebase',
];

const shared = { modulePathIgnorePatterns: ['<rootDir>/.local/', '<rootDir>/build/'] };

const reactNative = {
  ...shared,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/app/setup.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...reactNative,
      displayName: 'app',
      testMatch: ['<rootDir>/{src,deploy/app,dev/phone}/**/*.test.ts?(x)'],
    },
    {
      ...reactNative,
      displayName: 'hermes',
      testMatch: [
        '<rootDir>/{domain,src/i18n,src/features/articles/services,test/hermes}/**/*.test.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/hermes/setup.js'],
    },
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/{domain,functions,deploy,dev,test/support}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/deploy/app/', '/dev/phone/'],
    },
    {
      ...shared,
      displayName: 'emulated',
      testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.ts'],
    },
  ],
};
