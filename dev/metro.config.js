const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// The preview has no install of its own: its source and packages are in the parent directory.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
