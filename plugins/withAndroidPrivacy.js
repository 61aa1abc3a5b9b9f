const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function copyAndroidSources(config) {
  const targetDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src');
  await cp(path.join(__dirname, 'android-sources'), targetDirectory, { recursive: true });
  return config;
}

function setDataExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Removes network access from release builds, and keeps app data out of backups and transfers. */
module.exports = function withAndroidPrivacy(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyAndroidSources]),
    setDataExtractionRules,
  );
};
