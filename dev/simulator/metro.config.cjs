const { resolve } = require('node:path');
const appConfig = require('../../apps/mobile/metro.config');

// A debug build requests /index.bundle, so this directory's index.ts becomes its entry point.
module.exports = {
  ...appConfig,
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, appConfig.projectRoot, resolve(__dirname, '..')],
};
