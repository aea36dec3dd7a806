const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@rneui',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@dagrejs',
  'nativewind',
  'react-redux',
  'immer',
  'uuid',
];

function createProject(platform, overrides) {
  return {
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/dev/testing/setupNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupCleanup.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/package.json'],
    moduleNameMapper: {
      // The React Native build of axios needs a real XMLHttpRequest; the Node build makes real requests.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '\\.css$': '<rootDir>/dev/testing/emptyModule.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    ...overrides,
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].flatMap((platform) => [
    createProject(platform, {
      displayName: platform,
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/acceptance/', '<rootDir>/e2e/'],
    }),
    createProject(platform, {
      displayName: `acceptance-${platform}`,
      testMatch: ['<rootDir>/acceptance/**/*.test.ts?(x)'],
      globalSetup: '<rootDir>/dev/testing/buildDevServer.js',
    }),
  ]),
};
