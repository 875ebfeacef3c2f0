const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');

// The desktop page is the web build, with `.desktop` files taking the place of their namesakes.
if (process.env.APP_TARGET === 'desktop')
  config.resolver.sourceExts.unshift('desktop.ts', 'desktop.tsx');

module.exports = config;
