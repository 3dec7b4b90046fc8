import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildLicenseIndex } from './buildLicenseIndex';

const OUTPUT_PATH = 'assets/generated/licenses.json';

const licenseIndex = buildLicenseIndex(process.cwd());
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(licenseIndex));
console.log(`${OUTPUT_PATH}: ${licenseIndex.packages.length} packages`);
