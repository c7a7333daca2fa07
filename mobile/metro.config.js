const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The server's address is written into the code, so a cached copy would name the last build's.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

config.resolver.assetExts.push("woff2");

// A browser then runs each module when it is first used, and not all before the first screen.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

module.exports = config;
