/**
 * Registers <EXPO_PUBLIC_SHARE_BASE_URL>/share as a universal link on iOS and an app link on
 * Android. Without that variable, share links use the endleaf scheme alone.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const baseUrl = process.env.EXPO_PUBLIC_SHARE_BASE_URL;
  if (!baseUrl) return config;

  const { protocol, hostname, pathname } = new URL(`${baseUrl.replace(/\/+$/, '')}/share`);
  if (protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_SHARE_BASE_URL must be an https URL, but is ${baseUrl}`);
  }

  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, path: pathname }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
