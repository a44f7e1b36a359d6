const { AndroidConfig, withAndroidManifest, withGradleProperties, withPlugins } = require("expo/config-plugins");

/** AsyncStorage's own limit on Android is 6 MB, which about 10,000 transactions fill. */
const withRoomForYears = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, "AsyncStorage_db_size_in_MB", "200");
    return gradle;
  });

/**
 * The cache's key never leaves the device, so a backup of the cache would be of no use to its owner. From Android 12
 * `allowBackup` does not cover a transfer to a new phone; expo-secure-store's rules, which leave out every database, do.
 * On iOS, AsyncStorage keeps itself out of backups.
 */
const withoutBackups = (config) =>
  withAndroidManifest(config, (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      "android:allowBackup": "false",
      "android:fullBackupContent": "@xml/secure_store_backup_rules",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
    return manifest;
  });

module.exports = (config) =>
  withPlugins({ ...config, android: { ...config.android, allowBackup: false } }, [withRoomForYears, withoutBackups]);
