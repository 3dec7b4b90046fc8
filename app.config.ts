import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.endleaf.notebook';
const BURGUNDY = '#8b2e2e';

/** Apple's reason codes, collected from the privacy manifests of the installed libraries. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Endleaf',
  slug: 'endleaf',
  description: 'A private reading notebook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  scheme: 'endleaf',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: true,
    // Libraries and the template request these. The system pickers need no storage permission.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: BURGUNDY,
    },
  },
  plugins: [
    'expo-sqlite',
    'react-native-cloud-storage',
    './plugins/withBackupRules',
    './plugins/withUniversalLinks',
    // This plugin uploads source maps in release builds, which fails without a Sentry project.
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
    [
      'expo-camera',
      {
        cameraPermission:
          'Endleaf uses the camera to scan barcodes, covers and pages. Photos are read on your phone.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: BURGUNDY,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#12100e' },
      },
    ],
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
