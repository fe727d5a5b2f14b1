const { parse } = require('node:path');

/** Makes an imported asset evaluate to its file name without the extension. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(parse(filePath).name)};` }),
};
