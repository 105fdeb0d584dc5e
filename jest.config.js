// Longer than the timeout of `waitUntil`, whose error names the condition.
const TEST_TIMEOUT_MS = 120_000

// These packages ship only ES modules, or resolve to them under the react-native condition.
const ES_MODULE_PACKAGES = [
  '@?react-native', '@notifee', '@reduxjs', '@shopify/flash-list', 'color', 'immer', 'p-limit',
  'react-redux', 'react-router-native', 'yocto-queue'
]

const sharedConfig = {
  // A fake clock starts before the airings of test/helpers/api-factories.js, on any real date.
  fakeTimers: { now: Date.parse('2027-01-08T12:00:00Z') },
  modulePathIgnorePatterns: ['<rootDir>/(android|build|server)/'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`]
}

export default {
  testTimeout: TEST_TIMEOUT_MS,
  // A worker's heap grows with each test file, and Jest reports a leak when a worker takes more
  // than 500 ms to free it at exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.js']
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      testMatch: ['<rootDir>/test/{pages,native}/**/*.test.{js,jsx}'],
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        '\\.(ttf|otf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
        '\\.(jsx|mjs)$': 'babel-jest'
      },
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js']
    },
    {
      ...sharedConfig,
      displayName: 'kodi',
      testMatch: ['<rootDir>/test/kodi/**/*.test.js']
    }
  ]
}
