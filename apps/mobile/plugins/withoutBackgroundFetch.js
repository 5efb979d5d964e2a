const { withInfoPlist } = require("expo/config-plugins");

/**
 * expo-task-manager always declares background fetch, and App Review refuses a mode that is unused.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    const { modResults } = plist;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return plist;
  });
