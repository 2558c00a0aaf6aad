const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// rules/ and the hoisted packages are in the repository's root.
module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.resolve(__dirname, '..')] });
