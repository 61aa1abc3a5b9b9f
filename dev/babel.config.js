// This directory is the dev entry point's project root, where Expo looks for the Babel config.
module.exports = require('../babel.config');
