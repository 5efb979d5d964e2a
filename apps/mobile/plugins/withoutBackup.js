const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

/** @typedef {import("expo/config-plugins").ConfigPlugin} ConfigPlugin */

// expo-sqlite keeps its files in Documents/SQLite. A folder's mark covers all that is put in it.
const EXCLUDE_FOLDERS = `    for name in ["SQLite", "catalogue"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

const RULES_NAME = "data_extraction_rules";
const EXCLUDE_DOMAINS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_DOMAINS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_DOMAINS}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {ConfigPlugin} */
const withExcludedFolders = (config) =>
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

/** @type {ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
      return project;
    },
  ]);

/** @type {ConfigPlugin} */
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return manifest;
  });

/**
 * Keeps personal data on the phone. No Expo module can leave a folder out of an iPhone's backup,
 * and since Android 12 `allowBackup: false` no longer stops a phone-to-phone transfer.
 * @type {ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [withExcludedFolders, withRulesFile, withRulesInManifest]);
