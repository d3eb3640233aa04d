// Not the terminals' zone, so a time formatted in the phone's zone fails a test.
process.env.TZ = 'Asia/Tokyo';

const ES_MODULE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'lucide-react-native',
  'p-timeout',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createPlatformProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{apps,e2e}/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    // lucide-react-native ships .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      ...transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      // The "react-native" export condition selects the axios build that has no Node adapter.
      '^axios$': require.resolve('axios'),
      // Metro's entry point. The worklets in the CommonJS build capture the entire react-native module.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/e2e/support/buildServer.js',
  // With an empty transform cache, the first test of a file also compiles the lazily required modules.
  testTimeout: 120_000,
  projects: [
    { displayName: 'core', testMatch: ['<rootDir>/packages/**/*.test.js'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
