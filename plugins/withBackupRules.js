const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// An <include> excludes everything else. Past its 25 MB quota, Auto Backup would copy nothing.
const INCLUDE_SYNC_DIRECTORY = '<include domain="file" path="sync/" />';

/** Android 11 and earlier read the first resource; later versions read the second. */
const RULE_RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_SYNC_DIRECTORY}</full-backup-content>`,
  },
  {
    // There is no <device-transfer> rule, so a direct transfer to a new phone takes all app data.
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${INCLUDE_SYNC_DIRECTORY}</cloud-backup></data-extraction-rules>`,
  },
];

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

async function writeRuleResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_RESOURCES) {
    const content = `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`;
    await writeFile(path.join(directory, `${name}.xml`), content);
  }
  return config;
}

/**
 * Limits Android's Auto Backup to the directory that sync writes.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, addManifestAttributes), [
    'android',
    writeRuleResources,
  ]);
