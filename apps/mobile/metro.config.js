const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [resolve(__dirname, '../../node_modules'), resolve(__dirname, '../../packages')],
  server: {
    // An asset of a hoisted package has the URL /assets/../../node_modules/…, whose prefix URL normalization removes.
    rewriteRequestUrl: (url) =>
      url.replace(/^(\/assets\/\.\.\/\.\.)?\/node_modules\//, '/assets/..%2F..%2Fnode_modules/'),
  },
});
