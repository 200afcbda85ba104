const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a new value must not reuse cached output.
  cacheVersion: `api:${process.env.TUPPENCE_API_URL}`,
  resolver: {blockList: [/[/\\]server[/\\]\.venv[/\\]/]},
});
