const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches a top-level directory only: packages have `build` and `server` directories too. */
function createDirectoryPattern(name) {
  const escapedPath = path
    .join(__dirname, name)
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}(\\${path.sep}|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: ['build', 'server']
      .map(createDirectoryPattern)
      .concat(defaultConfig.resolver.blockList),
  },
});
