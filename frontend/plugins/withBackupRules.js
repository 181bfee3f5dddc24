const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const insertSource = require('./insertSource');

/** In the app's documents: `getRegionsRoot` and `BACKUP_EXCLUDED_DIRECTORY_NAME`. */
const EXCLUDED_DIRECTORY_NAMES = ['regions', 'no-backup'];

/** expo-file-system has no API for this attribute. */
const SWIFT_SOURCE = `    for directoryName in ${JSON.stringify(EXCLUDED_DIRECTORY_NAMES)} {
      var directoryURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directoryURL, withIntermediateDirectories: true)
      try? directoryURL.setResourceValues(resourceValues)
    }`;

/**
 * Shared preferences contain only what belongs to one device: the encrypted token, the permissions
 * denied on it, and its registered tasks. An `include` rule would exclude everything else.
 */
const ANDROID_RULES = [
  '<exclude domain="sharedpref" path="."/>',
  ...EXCLUDED_DIRECTORY_NAMES.map((name) => `<exclude domain="file" path="${name}"/>`),
].join('\n');

/** Android 11 and earlier read the first resource, and later versions the second. */
const ANDROID_RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>\n${ANDROID_RULES}\n</full-backup-content>\n`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
<cloud-backup>\n${ANDROID_RULES}\n</cloud-backup>
<device-transfer>\n${ANDROID_RULES}\n</device-transfer>
</data-extraction-rules>\n`,
  },
];

function includeAsyncStorage(modConfig) {
  modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
  return modConfig;
}

function referenceAndroidResources(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  for (const { attribute, name } of ANDROID_RESOURCES) application.$[attribute] = `@xml/${name}`;
  return modConfig;
}

async function writeAndroidResources(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of ANDROID_RESOURCES) {
    await writeFile(path.join(directory, `${name}.xml`), xml);
  }
  return modConfig;
}

/** Includes all of the app's data in the phone's backup, except regions, caches and the token. */
module.exports = function withBackupRules(config) {
  const swiftBlock = {
    tag: 'backup-rules',
    anchor: /reactNativeFactory = factory/,
    source: SWIFT_SOURCE,
  };
  return withPlugins(config, [
    [withInfoPlist, includeAsyncStorage],
    [withAppDelegate, insertSource(swiftBlock)],
    [withAndroidManifest, referenceAndroidResources],
    [withDangerousMod, ['android', writeAndroidResources]],
  ]);
};
module.exports.EXCLUDED_DIRECTORY_NAMES = EXCLUDED_DIRECTORY_NAMES;
