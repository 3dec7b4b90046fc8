import { execFileSync } from 'node:child_process';
import path from 'node:path';

const CONTAINER_IDS = ['iCloud.app.endleaf.notebook'];

/** Runs every config plugin in memory, as a prebuild would. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..'),
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig();
const [application] = android.manifest.manifest.application;

it('has the iCloud entitlements', () => {
  expect(ios.entitlements).toMatchObject({
    'com.apple.developer.icloud-container-identifiers': CONTAINER_IDS,
    'com.apple.developer.ubiquity-container-identifiers': CONTAINER_IDS,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-environment': 'Production',
  });
});

it('has Auto Backup switched on with the backup rules', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it('has the endleaf scheme on iOS', () => {
  expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: expect.arrayContaining(['endleaf']),
  });
});

it('has the endleaf scheme on Android', () => {
  expect(application.activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({
      data: expect.arrayContaining([{ $: { 'android:scheme': 'endleaf' } }]),
    }),
  );
});

it('declares only the camera, network and vibration permissions on Android', () => {
  const names = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

it('has usage descriptions for only the camera and photos on iOS', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});
