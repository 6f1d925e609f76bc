// jest-expo's per-platform presets do not apply Expo's Babel preset unless a config names it.
module.exports = { presets: ['babel-preset-expo'] };
