// The platform presets of jest-expo name no Babel preset of their own.
module.exports = { presets: ['babel-preset-expo'] };
