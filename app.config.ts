import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.scanwren.app';

const config: ExpoConfig = {
  name: 'Scanwren',
  slug: 'scanwren',
  version: '1.0.0',
  scheme: ['app', 'scanwren'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: { package: APPLICATION_ID, allowBackup: false },
  ios: { bundleIdentifier: APPLICATION_ID },
  extra: {
    affiliateTag: process.env.SCANWREN_AFFILIATE_TAG ?? '',
    companionPackageName: process.env.SCANWREN_COMPANION_PACKAGE_NAME ?? 'com.scanwren.pdf',
  },
};

export default config;
