import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|scripts|backend)\/|^\/src\/.*\.test\.tsx?$/;

/** Lists the modules of an exported bundle, as paths from the project root. */
function listBundledSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /src/App.tsx, so its paths cannot be checked`,
    );
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains tooling modules:\n${toolingSources.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
