import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

/** Production dependencies that run only in the build or the backend. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|config-types|env|fingerprint|image-utils|metro|metro-config|plist)$/,
  /^@expo\/(local-build-cache-provider|prebuild-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@sentry\/(babel-|cli)/,
  /^(@hono\/|@types\/|babel-)/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(commander|hono|tinyglobby|xml2js|yargs)$/,
];

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string().optional(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export type InstalledPackage = z.infer<typeof manifestSchema> & { directory: string };

function readPackage(directory: string): InstalledPackage {
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return { ...manifestSchema.parse(JSON.parse(manifestText)), directory };
}

/** Searches upwards as Node does. require.resolve fails for packages that hide package.json. */
function findPackageDirectory(name: string, startDirectory: string): string {
  const candidate = path.join(startDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;

  const parentDirectory = path.dirname(startDirectory);
  if (parentDirectory === startDirectory) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, parentDirectory);
}

/** Lists the direct and transitive production dependencies of the project in `projectDirectory`. */
export function listShippedPackages(projectDirectory: string): InstalledPackage[] {
  const packagesByDirectory = new Map<string, InstalledPackage>();

  function addDependencies(dependent: InstalledPackage): void {
    for (const name of Object.keys(dependent.dependencies)) {
      if (UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = findPackageDirectory(name, dependent.directory);
      if (packagesByDirectory.has(directory)) continue;

      const dependency = readPackage(directory);
      packagesByDirectory.set(directory, dependency);
      addDependencies(dependency);
    }
  }

  addDependencies(readPackage(projectDirectory));
  return [...packagesByDirectory.values()];
}
