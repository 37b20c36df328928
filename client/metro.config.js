const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// plss is linked from outside this folder, and has no node_modules of its own for Babel's helpers.
config.watchFolders = [path.join(__dirname, '../plss')];
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

module.exports = config;
