import { XML } from 'expo/config-plugins';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AUTO_BACKUP_DIRECTORY } from '@/platform/autoBackupStorage';

import withBackupRules from './withBackupRules';

const ONLY_SYNC_DIRECTORY = {
  include: [{ $: { domain: 'file', path: `${AUTO_BACKUP_DIRECTORY}/` } }],
};
const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'endleaf-android-'));

function readResource(name: string) {
  return XML.readXMLAsync({ path: path.join(platformProjectRoot, 'app/src/main/res/xml', name) });
}

// Introspection skips mods that write files, so this one is run directly.
beforeAll(async () => {
  const config = withBackupRules({ name: 'Endleaf', slug: 'endleaf' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
});

afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

it('includes only the sync directory up to Android 11', async () => {
  expect(await readResource('backup_rules.xml')).toEqual({
    'full-backup-content': ONLY_SYNC_DIRECTORY,
  });
});

it('includes only the sync directory from Android 12', async () => {
  expect(await readResource('data_extraction_rules.xml')).toEqual({
    'data-extraction-rules': { 'cloud-backup': [ONLY_SYNC_DIRECTORY] },
  });
});
