const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Content packs ship as assets, so that start-up does not parse them as part of the bundle.
config.resolver.assetExts.push('pack');

module.exports = config;
