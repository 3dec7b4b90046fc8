const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { execFileSync } = require('node:child_process');

// Every phone build loads this file, so the generated book index is always current.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/data/build.ts'], { cwd: __dirname });

const config = getSentryExpoConfig(__dirname);
config.resolver.assetExts.push('tflite');

module.exports = config;
