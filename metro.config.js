const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines FLIPSTACK_API_URL, so cached transforms are valid for one value.
  cacheVersion: `api-url:${process.env.FLIPSTACK_API_URL ?? ''}`,
  resolver: {
    // Keeps the Python environment and uploaded images out of Metro's file map.
    blockList: /[/\\]server[/\\](\.venv|instance)[/\\].*/,
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
