import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  getPackageId,
  type LicensedPackage,
  type LicenseIndex,
} from '@/features/settings/licenseIndex';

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

export interface LicenseEntry extends Omit<LicensedPackage, 'textIndexes'> {
  texts: string[];
}

function createEntry(installedPackage: InstalledPackage): LicenseEntry {
  const { name, version, license = '' } = installedPackage;
  return { name, version, license, texts: readLicenseTexts(installedPackage) };
}

/** `assetEntries` are shipped works that are not npm packages. */
export function buildLicenseIndex(
  projectDirectory: string,
  assetEntries: LicenseEntry[] = [],
): LicenseIndex {
  const entries = [...listShippedPackages(projectDirectory).map(createEntry), ...assetEntries];
  // One version of a package can be installed in several directories.
  const entriesById = new Map(entries.map((entry) => [getPackageId(entry), entry]));
  const uniqueTexts = [...new Set(entries.flatMap((entry) => entry.texts))];

  const packages = [...entriesById.values()]
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map(({ texts, ...fields }) => ({
      ...fields,
      textIndexes: texts.map((text) => uniqueTexts.indexOf(text)),
    }));
  return { packages, texts: uniqueTexts.map(unwrapLines) };
}
