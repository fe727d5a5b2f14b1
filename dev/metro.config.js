module.exports = require('./createNestedMetroConfig')(__dirname);
