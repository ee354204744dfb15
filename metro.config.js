const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { buildSettings } = require('./scripts/buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits the environment, so it would serve stale settings.
  cacheVersion: JSON.stringify(buildSettings),
  resolver: { blockList: /[/\\]\.(venv|mypy_cache)[/\\]/ },
});
