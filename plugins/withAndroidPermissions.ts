import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

import { withNativeFiles } from './withNativeFiles';

/** The template or a library declares each of these for a feature that Scanwren does not use. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_CONTACTS',
];

/**
 * Debug builds keep INTERNET to reach Metro. Without it, ML Kit cannot upload usage metrics.
 * Saving to the gallery needs no permission from API 30.
 */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29" tools:replace="android:maxSdkVersion"/>
</manifest>
`;

const withAndroidPermissions: ConfigPlugin = (config) =>
  withNativeFiles(
    AndroidConfig.Permissions.withBlockedPermissions(
      config,
      BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    ),
    {
      platform: 'android',
      directory: 'app/src/release',
      contents: { 'AndroidManifest.xml': RELEASE_MANIFEST },
    },
  );

export default withAndroidPermissions;
