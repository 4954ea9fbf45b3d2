// The dropdown library imports all of lodash for this. See metro.config.js.
exports.debounce = require('lodash/debounce')
