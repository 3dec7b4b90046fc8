import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getPackageId, type LicenseIndex } from '@/features/settings/licenseIndex';

import { listShippedPackages, type InstalledPackage } from './listShippedPackages';
import { STANDARD_TEXTS } from './standardTexts';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const RULE_LINE_PATTERN = /^[-=*]{3,}$/;
const BLOCK_START_PATTERN = /^(Copyright |[-*] |\d+[.)] |$)/;
/** A shorter line was ended on purpose, not by wrapping. */
const MIN_WRAPPED_LINE_LENGTH = 55;

/** Joins hard-wrapped lines, so that the text wraps at the width of the screen. */
function unwrapLines(text: string): string {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => !RULE_LINE_PATTERN.test(line));
  const parts = lines.map((line, index) => {
    const isWrapped =
      line.length >= MIN_WRAPPED_LINE_LENGTH && !BLOCK_START_PATTERN.test(lines[index + 1] ?? '');
    return line + (isWrapped ? ' ' : '\n');
  });
  return parts.join('').trim();
}

function readLicenseTexts({ directory, name, license = '', author }: InstalledPackage): string[] {
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'));
  if (texts.length > 0) return texts;

  const standardText = STANDARD_TEXTS[license];
  if (standardText === undefined) {
    throw new Error(
      `Package ${name} has no license file, and STANDARD_TEXTS has no entry "${license}"`,
    );
  }
  return [`Copyright (c) ${author || `the authors of ${name}`}\n\n${standardText}`];
}

export function buildLicenseIndex(projectDirectory: string): LicenseIndex {
  // One version of a package can be installed in several directories.
  const packagesById = new Map(
    listShippedPackages(projectDirectory).map((entry) => [getPackageId(entry), entry]),
  );
  const texts: string[] = [];

  function storeText(text: string): number {
    if (!texts.includes(text)) texts.push(text);
    return texts.indexOf(text);
  }

  const packages = [...packagesById.values()]
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map((entry) => ({
      name: entry.name,
      version: entry.version,
      license: entry.license ?? 'See licence',
      textIndexes: readLicenseTexts(entry).map(unwrapLines).map(storeText),
    }));
  return { packages, texts };
}
