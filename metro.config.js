const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm', 'woff2');

// A module runs when it is first used, so a launch pays only for the screen that it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The desktop page is the web build, with `.desktop` files taking the place of their namesakes.
if (process.env.APP_TARGET === 'desktop')
  config.resolver.sourceExts.unshift('desktop.ts', 'desktop.tsx');

module.exports = config;
