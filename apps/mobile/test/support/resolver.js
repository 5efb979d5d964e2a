const resolve = require("@react-native/jest-preset/jest/resolver");

const INSIDE_WORKLETS = /node_modules[\\/]react-native-worklets([\\/]|$)/;

/** Like Metro, prefers the `react-native` entry: worklets in CommonJS builds crash. */
function preferSource(manifest) {
  const entry = manifest["react-native"];
  const hasWorklets = manifest.peerDependencies?.["react-native-reanimated"];
  return typeof entry === "string" && hasWorklets ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolve(request, {
    ...options,
    packageFilter: preferSource,
    // Worklets' own resolver does this too, but under pnpm it also catches expo-modules-core.
    extensions: INSIDE_WORKLETS.test(options.basedir)
      ? options.extensions?.filter((extension) => !extension.includes("native"))
      : options.extensions,
  });
