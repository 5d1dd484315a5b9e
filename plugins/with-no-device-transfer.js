const { join } = require('node:path');

const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` no longer disables device-to-device transfer. */
module.exports = function withNoDeviceTransfer(config) {
  config = withDangerousMod(config, ['android', writeExtractionRules]);
  return withAndroidManifest(config, referenceExtractionRules);
};

async function writeExtractionRules(config) {
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  await XML.writeXMLAsync({
    path: join(config.modRequest.platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    xml: {
      'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
    },
  });
  return config;
}

function referenceExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}
