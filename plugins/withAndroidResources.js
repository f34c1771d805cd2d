const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const SHORTCUTS_METADATA = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };

function withResourceFiles(config) {
  function copyResourceFiles(modConfig) {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const sourceDirectory = path.join(projectRoot, 'plugins/androidResources');
    fs.cpSync(sourceDirectory, path.join(platformProjectRoot, 'app/src/main/res'), { recursive: true });
    return modConfig;
  }
  return withDangerousMod(config, ['android', copyResourceFiles]);
}

function withManifestReferences(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    // Android 11 and earlier read fullBackupContent; later versions read dataExtractionRules.
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults)['meta-data'] = [{ $: SHORTCUTS_METADATA }];
    return modConfig;
  });
}

/** Adds the launcher shortcuts and the backup rules in plugins/androidResources to the Android project. */
module.exports = function withAndroidResources(config) {
  return withPlugins(config, [withResourceFiles, withManifestReferences]);
};
