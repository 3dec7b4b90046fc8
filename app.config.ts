import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.endleaf.notebook';

const config: ExpoConfig = {
  name: 'Endleaf',
  slug: 'endleaf',
  description: 'A private reading notebook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_IDENTIFIER, supportsTablet: true },
  android: { package: APP_IDENTIFIER },
  plugins: [
    'expo-sqlite',
    [
      'expo-image-picker',
      {
        photosPermission: 'Endleaf uses the photo you choose as a book cover.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
