const { dirname } = require('node:path');

const createMetroConfig = require('../scripts/createMetroConfig');

/** Returns the Metro config of a browser project whose root is a subdirectory of the repository. */
module.exports = function createNestedMetroConfig(projectRoot) {
  const config = createMetroConfig(projectRoot);
  config.watchFolders = [dirname(__dirname)];
  config.resolver.assetExts.push('wasm');
  return config;
};
