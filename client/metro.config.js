const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These are linked from outside this folder, and take their packages and Babel's helpers from here.
config.watchFolders = ['../plss', '../locator'].map((folder) => path.join(__dirname, folder));
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

module.exports = config;
