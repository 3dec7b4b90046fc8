import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildLicenseIndex } from './buildLicenseIndex';

let projectDirectory: string;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'endleaf-licenses-'));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function writeManifest(directory: string, fields: object) {
  mkdirSync(directory, { recursive: true });
  const manifest = { name: path.basename(directory), version: '1.0.0', license: 'MIT', ...fields };
  writeFileSync(path.join(directory, 'package.json'), JSON.stringify(manifest));
}

function installPackage(name: string, fields: object, licenseText?: string) {
  const directory = path.join(projectDirectory, 'node_modules', name);
  writeManifest(directory, fields);
  if (licenseText) writeFileSync(path.join(directory, 'LICENSE'), licenseText);
}

function buildIndex(dependencies: Record<string, string>) {
  writeManifest(projectDirectory, { dependencies });
  return buildLicenseIndex(projectDirectory);
}

it('lists each package of a dependency cycle once', () => {
  installPackage('first', { dependencies: { second: '1' } });
  installPackage('second', { dependencies: { first: '1' } });
  expect(buildIndex({ first: '1' }).packages.map(({ name }) => name)).toEqual(['first', 'second']);
});

it('omits build tools', () => {
  installPackage('babel-preset-expo', {});
  expect(buildIndex({ 'babel-preset-expo': '1' }).packages).toEqual([]);
});

it('stores a text that two packages share once', () => {
  installPackage('first', {}, 'Shared terms');
  installPackage('second', {}, 'Shared terms');
  expect(buildIndex({ first: '1', second: '1' }).texts).toEqual(['Shared terms']);
});

it('joins hard-wrapped lines and keeps paragraphs', () => {
  const longLine = 'a'.repeat(70);
  installPackage('first', {}, `Title\r\n\r\n${longLine}\r\n  continued.\r\n`);
  expect(buildIndex({ first: '1' }).texts).toEqual([`Title\n\n${longLine} continued.`]);
});

it('uses the standard text and the author when a package has no license file', () => {
  installPackage('first', { author: { name: 'Imogen Harte' } });
  expect(buildIndex({ first: '1' }).texts[0]).toMatch(
    /^Copyright \(c\) Imogen Harte\n\nPermission is hereby granted/,
  );
});

it('throws when no text is known for a package', () => {
  installPackage('first', { license: 'Custom' });
  expect(() => buildIndex({ first: '1' })).toThrow('Package first has no license file');
});
