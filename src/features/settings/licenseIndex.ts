export interface LicensedPackage {
  name: string;
  version: string;
  /** An SPDX expression. */
  license: string;
  /** Indexes into LicenseIndex.texts. */
  textIndexes: number[];
}

/** The content of assets/generated/licenses.json. Packages with the same text share it. */
export interface LicenseIndex {
  packages: LicensedPackage[];
  texts: string[];
}

export function getPackageId({ name, version }: Pick<LicensedPackage, 'name' | 'version'>): string {
  return `${name}@${version}`;
}

/** Metro evaluates a module on its first require, so the texts cost nothing until this call. */
export function loadLicenseIndex(): LicenseIndex {
  return require('../../../assets/generated/licenses.json');
}
