const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // These hold no JavaScript of the app's, and their files come and go while Metro watches.
  resolver: { blockList: new RegExp(`^${root}/(\\.local|android|build|ios|model)(/|$)`) },
});
