const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Documents/SQLite is expo-sqlite's default directory. A flag on it covers the WAL file too.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/** Excludes the database's directory from backups at each launch, before React Native starts. */
module.exports = function withNoIcloudBackup(config) {
  return withAppDelegate(config, insertExclusion);
};

function insertExclusion(config) {
  // `mergeContents` throws if the template no longer contains the anchor.
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: EXCLUSION_SOURCE,
    tag: 'no-icloud-backup',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}
