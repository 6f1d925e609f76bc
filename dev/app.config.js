const { expo } = require('../app.json');

// Relative asset and plugin paths in app.json start at the parent directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { favicon: config.icon } };
