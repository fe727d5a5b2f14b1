import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { mergePermissions } from '../checkAndroidManifest';
import { findMissingResources } from '../checkAndroidResources';
import { runInTemporaryDirectory } from '../expoCli';
import { listFiles } from '../listFiles';

const createManifest = (permissions) => ({
  manifest: {
    'uses-permission': Object.entries(permissions).map(([name, attributes]) => ({
      $: { 'android:name': `android.permission.${name}`, ...attributes },
    })),
  },
});

test('a library’s permission survives unless a manifest of higher priority removes it', () => {
  const removal = { 'tools:node': 'remove' };
  const library = createManifest({ RECORD_AUDIO: {}, CAMERA: {}, INTERNET: {} });
  const main = createManifest({ RECORD_AUDIO: removal, INTERNET: removal });
  const buildType = createManifest({ INTERNET: { 'android:maxSdkVersion': '29' } });
  expect(mergePermissions([library, main, buildType])).toEqual(['CAMERA', 'INTERNET maxSdkVersion=29']);
});

test('a resource is missing when it is undefined or has no default configuration', () =>
  runInTemporaryDirectory((directory) => {
    const files = {
      'Widget.kt': 'R.layout.row R.array.links R.array.absent',
      'layout/row.xml':
        '<View a="@+id/cell" b="@id/cell" c="@color/ink" d="@drawable/icon" e="@android:color/white"/>',
      'values/arrays.xml': '<string-array name="links"><item>@string/title</item></string-array>',
      'values-night/colors.xml': '<color name="ink">#000</color>',
      'values-b+de/strings.xml': '<string name="title">Titel</string>',
      'drawable-hdpi/icon.png': '',
    };
    for (const [file, text] of Object.entries(files)) {
      mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
      writeFileSync(path.join(directory, file), text);
    }
    const missingResources = findMissingResources(listFiles(directory), listFiles(directory));
    expect(missingResources.sort()).toEqual(['array/absent', 'color/ink', 'string/title']);
  }));
