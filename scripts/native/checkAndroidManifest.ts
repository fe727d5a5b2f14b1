import assert from 'node:assert/strict';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest, XML } from 'expo/config-plugins';

import { assertKotlinClassExists } from './checkAutolinking';
import { listFiles } from './listFiles';

const RELEASE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'MODIFY_AUDIO_SETTINGS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE maxSdkVersion=29',
];

interface Component {
  $: Record<string, string | undefined>;
  'intent-filter'?: AndroidConfig.Manifest.ManifestIntentFilter[];
}

/** Merges `<uses-permission>` as Gradle's manifest merger does. `manifests` is in ascending priority. */
export function mergePermissions(manifests: AndroidManifest[]): string[] {
  const permissions = new Map<string, string>();
  for (const { $ } of manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? [])) {
    const attributes: Component['$'] = $;
    const name = $['android:name'].replace('android.permission.', '');
    const maxSdkVersion = attributes['android:maxSdkVersion'];
    if (attributes['tools:node'] === 'remove') permissions.delete(name);
    else permissions.set(name, maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : name);
  }
  return [...permissions.values()].sort();
}

/** One line per intent filter: its action, then its schemes or MIME types. */
function listIntentFilters(component: Component): string[] {
  return (component['intent-filter'] ?? []).map(({ action = [], data = [] }) =>
    [...action, ...data].flatMap(({ $ }) => Object.values($)).join(' '),
  );
}

function summarizeComponent(component: Component) {
  const {
    'android:name': name,
    'android:exported': exported,
    'android:permission': permission,
  } = component.$;
  return { name, exported, permission, intentFilters: listIntentFilters(component) };
}

function checkComponents(manifests: AndroidManifest[]): void {
  const applications = manifests.flatMap(({ manifest }) => manifest.application ?? []);
  const listComponents = (tagName: 'service' | 'receiver') =>
    applications
      .flatMap((application): Component[] => application[tagName] ?? [])
      .filter(({ $ }) => $['android:enabled'] !== 'false')
      .map(summarizeComponent);

  // An exact list also excludes expo-audio's playback and recording services.
  assert.deepEqual(
    listComponents('service'),
    ['ScanTileService', 'DocumentTileService'].map((className) => ({
      name: `com.scanwren.platform.${className}`,
      exported: 'true',
      permission: 'android.permission.BIND_QUICK_SETTINGS_TILE',
      intentFilters: ['android.service.quicksettings.action.QS_TILE'],
    })),
  );
  assert.deepEqual(listComponents('receiver'), [
    {
      name: 'com.scanwren.platform.ClipboardClearReceiver',
      exported: 'false',
      permission: undefined,
      intentFilters: [],
    },
    {
      name: 'com.scanwren.platform.EntryWidgetProvider',
      exported: 'false',
      permission: undefined,
      intentFilters: ['android.appwidget.action.APPWIDGET_UPDATE'],
    },
  ]);

  applications
    .flatMap(({ activity = [], service = [], receiver = [] }) => [...activity, ...service, ...receiver])
    .map(({ $ }) => $['android:name'])
    .filter((name) => name.startsWith('com.scanwren.'))
    .forEach(assertKotlinClassExists);
}

export async function checkAndroidManifest(projectRoot: string, libraryDirectories: string[]): Promise<void> {
  const readManifest = async (file: string) => (await XML.readXMLAsync({ path: file })) as AndroidManifest;
  const [main, debug, release] = await Promise.all(
    ['main', 'debug', 'release'].map((sourceSet) =>
      readManifest(path.join(projectRoot, 'android/app/src', sourceSet, 'AndroidManifest.xml')),
    ),
  );
  const libraries = await Promise.all(
    libraryDirectories
      .flatMap((directory) => listFiles(path.join(directory, 'src/main'), '.xml'))
      .filter((file) => path.basename(file).startsWith('AndroidManifest'))
      .map(readManifest),
  );

  assert.deepEqual(mergePermissions([...libraries, main, release]), RELEASE_PERMISSIONS);
  assert(
    mergePermissions([...libraries, main, debug]).includes('INTERNET'),
    'Debug builds need INTERNET for Metro',
  );
  assert.equal(AndroidConfig.Manifest.getMainApplicationOrThrow(main).$['android:allowBackup'], 'false');

  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(main);
  assert.equal(mainActivity.$['android:launchMode'], 'singleTask');
  assert.deepEqual(listIntentFilters(mainActivity), [
    'android.intent.action.MAIN',
    'android.intent.action.VIEW app',
    'android.intent.action.SEND image/*',
    // expo-sharing always writes this filter. Without a MIME type it matches no share.
    'android.intent.action.SEND_MULTIPLE',
  ]);
  checkComponents([...libraries, main]);
}
