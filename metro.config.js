const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { buildSettings } = require('./scripts/buildSettings');

/** Tools write temporary directories here, and one that vanishes crashes the watcher. */
const UNWATCHED_DIRECTORIES = ['android', 'build', 'ios', 'server', 'vendor'];

const createDirectoryPattern = name => {
  const escapedPath = join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits the environment, so it would serve stale settings.
  cacheVersion: JSON.stringify(buildSettings),
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
