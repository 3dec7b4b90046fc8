import { findBundleProblems, readPhoneBundle } from './phoneBundle';

for (const platform of ['ios', 'android']) {
  const bundle = readPhoneBundle(platform);
  const problems = findBundleProblems(bundle);
  if (problems.length > 0) throw new Error(`Invalid ${platform} bundle:\n${problems.join('\n')}`);
  console.log(`${platform}: ${bundle.sources.length} modules, no tooling, all required assets`);
}
