import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildLicenseIndex } from './buildLicenseIndex';

const OUTPUT_PATH = 'assets/generated/licenses.json';

const licenseIndex = buildLicenseIndex(process.cwd(), [
  {
    name: 'WordNet',
    version: '3.1',
    license: 'WordNet',
    texts: [readFileSync('assets/model/WORDNET-LICENSE.txt', 'utf8')],
  },
]);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(licenseIndex));
console.log(`${OUTPUT_PATH}: ${licenseIndex.packages.length} packages`);
