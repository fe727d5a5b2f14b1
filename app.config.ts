// Lets Node load the TypeScript modules that this file and the local plugins import.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { NATIVE_STRINGS } from './plugins/nativeStrings';
import { DARK_COLORS, LIGHT_COLORS } from './src/constants/colors';
import { APP_SCHEME } from './src/domain/entryPoints/entryActions';

const APPLICATION_ID = 'com.scanwren.app';
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: 'Scanwren',
  slug: 'scanwren',
  version: '1.0.0',
  // expo-sharing's plugin needs a single scheme here. withIosEntryPoints adds the iOS widget's.
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_COLORS.primary,
  icon: './assets/brand/icon.png',
  locales: Object.fromEntries(
    Object.entries(NATIVE_STRINGS).map(([locale, { labels, permissions }]) => [
      locale,
      { ...labels, ios: permissions },
    ]),
  ),
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    entitlements: { 'com.apple.developer.networking.HotspotConfiguration': true },
    infoPlist: {
      ...NATIVE_STRINGS.en.permissions,
      LSApplicationQueriesSchemes: ['gpay', 'tez', 'phonepe', 'paytmmp', 'bhim', 'upi', 'tel'],
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-secure-store',
    'react-native-quick-crypto',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // An app built with Xcode 27 is terminated at launch unless it uses the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // From iOS 17, the system's event form needs no calendar access at all.
    [
      'expo-calendar',
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: { ios: Object.keys(NATIVE_STRINGS) }, supportsRTL: false }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['image/*'] },
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: { supportsImageWithMaxCount: 1 },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/mark.png',
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.primary,
        dark: { image: './assets/brand/mark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    './plugins/withAndroidPermissions',
    ['./plugins/withAndroidEntryPoints', { applicationId: APPLICATION_ID }],
    ['./plugins/withIosEntryPoints', { applicationId: APPLICATION_ID }],
  ],
  extra: {
    affiliateTag: process.env.SCANWREN_AFFILIATE_TAG ?? '',
    companionPackageName: process.env.SCANWREN_COMPANION_PACKAGE_NAME ?? 'com.scanwren.pdf',
  },
};

export default config;
