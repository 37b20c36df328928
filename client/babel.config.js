// Metro finds this preset by itself; jest-expo's iOS and Android presets do not.
module.exports = { presets: ['babel-preset-expo'] };
