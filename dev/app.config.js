const { expo } = require('../app.json');

// Relative asset and plugin paths in app.json start at the parent directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

// Expo resolves a relative favicon path from the working directory, not from this project's root.
const favicon = require.resolve(config.icon);

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { favicon } };
