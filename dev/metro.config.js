const path = require('node:path');

module.exports = { ...require('../metro.config'), watchFolders: [path.resolve(__dirname, '..')] };
