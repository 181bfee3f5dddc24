const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The directory is that of `getRegionsRoot` in `src/services/regions/nativePaths.ts`. */
const SWIFT_SOURCE = `    var regionsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("regions", isDirectory: true)
    var regionsResourceValues = URLResourceValues()
    regionsResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: regionsURL, withIntermediateDirectories: true)
    try? regionsURL.setResourceValues(regionsResourceValues)`;

/**
 * Excludes the offline regions, up to 5 GB, from iCloud backups. expo-file-system has no API for
 * it. On Android, expo-secure-store's backup rules already leave out every file.
 */
module.exports = function withRegionBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'region-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /super\.application\(\w+, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
