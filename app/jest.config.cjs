const TEST_CLOCK = require.resolve('../api/test/support/testClock.cjs');
require(TEST_CLOCK);
const preset = require('@react-native/jest-preset');

// These are published as ES modules, TypeScript or Flow.
const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

const project = (platform) => ({
  ...preset,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/test/*.test.js'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: [TEST_CLOCK, ...preset.setupFiles, '<rootDir>/test/support/nativeLibraries.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/patience.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/longestFirst.cjs',
  testTimeout: 120_000,
};
