const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Directories without app code, whose changes Metro need not watch. */
const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: new RegExp(
      `^${escapeRegExp(__dirname)}[/\\\\](${IGNORED_DIRECTORIES.join('|')})[/\\\\]`,
    ),
  },
  transformer: {
    // The default is an absolute path, which is part of every cache key.
    // Without it, all clones on a machine share one transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
