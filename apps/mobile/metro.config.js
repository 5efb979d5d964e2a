const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push("wasm");
// Metro would otherwise reuse code in which an earlier value of a setting was inlined.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort()
);

module.exports = config;
