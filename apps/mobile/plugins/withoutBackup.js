const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// expo-sqlite keeps its files in Documents/SQLite. A folder's mark covers all that is put in it.
const EXCLUDE_FOLDERS = `    for name in ["SQLite", "catalogue"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/**
 * Keeps personal data out of iCloud backups, which no Expo module can do. Android's half is
 * `allowBackup: false` in the app config.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      tag: "without-backup",
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return delegate;
  });
