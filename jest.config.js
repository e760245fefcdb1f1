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

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,deploy/app,dev/phone}/**/*.test.ts?(x)'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/app/setup.js',
      ],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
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
