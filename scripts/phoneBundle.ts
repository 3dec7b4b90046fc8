import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TOOLING_SOURCE_PATTERN = /^\/(dev|test|scripts|backend)\/|^\/src\/.*\.test\.tsx?$/;
/** The embedding model, the book index and the fonts. */
const REQUIRED_ASSET_EXTENSIONS = ['tflite', 'db', 'ttf'];

interface PhoneBundle {
  /** Module paths from the project root. A Hermes source map omits JSON modules. */
  sources: string[];
  assetExtensions: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { assets: { ext: string }[] }>;
}

function readJsonFile<Content>(...pathSegments: string[]): Content {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** Reads what `expo export --source-maps` wrote to dist/ for `platform`. */
export function readPhoneBundle(platform: string): PhoneBundle {
  const directory = path.join('dist/_expo/static/js', platform);
  const { fileMetadata } = readJsonFile<ExportMetadata>('dist/metadata.json');
  return {
    sources: readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => readJsonFile<{ sources: string[] }>(directory, fileName).sources),
    assetExtensions: fileMetadata[platform]?.assets.map(({ ext }) => ext) ?? [],
  };
}

export function findBundleProblems({ sources, assetExtensions }: PhoneBundle): string[] {
  if (!sources.includes('/src/App.tsx')) {
    return ['sources does not list /src/App.tsx, so its paths cannot be checked'];
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  const missingExtensions = REQUIRED_ASSET_EXTENSIONS.filter(
    (extension) => !assetExtensions.includes(extension),
  );
  return [
    ...toolingSources.map((source) => `contains tooling module ${source}`),
    ...missingExtensions.map((extension) => `has no .${extension} asset`),
  ];
}
