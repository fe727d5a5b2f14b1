import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { type InfoPlist, IOSConfig } from 'expo/config-plugins';

const LOCALES = ['en', 'de', 'es', 'fr', 'hi', 'zh-Hans'];

const USAGE_DESCRIPTION_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** An entry of a list in project.pbxproj. */
interface XcodeReference {
  value: string;
  comment: string;
}

function checkTargets(projectRoot: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const copyPhases = Object.values<{ files?: XcodeReference[] }>(
    project.hash.project.objects.PBXCopyFilesBuildPhase,
  );
  const listFileNames = (files: XcodeReference[] = []) =>
    files.map(({ comment }) => comment.split(' in ')[0]);
  assert.deepEqual(copyPhases.flatMap(({ files }) => listFileNames(files)).sort(), [
    'ScanwrenWidget.appex',
    'expo-sharing-extension.appex',
  ]);

  const [widgetId] = IOSConfig.Target.findNativeTargetByName(project, 'ScanwrenWidget');
  const widgetFiles = listFileNames([
    ...project.pbxSourcesBuildPhaseObj(widgetId).files,
    ...project.pbxResourcesBuildPhaseObj(widgetId).files,
  ]);
  assert.deepEqual(widgetFiles, ['EntryWidget.swift', 'EntryWidgetData.swift', 'Localizable.xcstrings']);
  for (const fileName of [...widgetFiles, 'ScanwrenWidget-Info.plist']) {
    assert(
      existsSync(path.join(projectRoot, 'ios/ScanwrenWidget', fileName)),
      `The widget lacks ${fileName}`,
    );
  }
}

export function checkIosProject(projectRoot: string): void {
  const readText = (file: string) => readFileSync(path.join(projectRoot, 'ios', file), 'utf8');
  // structuredClone replaces the parser's null prototypes, which deepEqual would report.
  const readPlist = (file: string) => structuredClone(plist.parse(readText(file)));

  const infoPlist: InfoPlist = readPlist('Scanwren/Info.plist');
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    USAGE_DESCRIPTION_KEYS,
  );
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert(infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
  assert.match(readText('Scanwren/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  assert.deepEqual(IOSConfig.Scheme.getSchemesFromPlist(infoPlist), ['app', 'com.scanwren.app', 'scanwren']);
  assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, [
    'gpay',
    'tez',
    'phonepe',
    'paytmmp',
    'bhim',
    'upi',
    'tel',
  ]);
  assert.deepEqual(readPlist('Scanwren/Scanwren.entitlements'), {
    'com.apple.developer.networking.HotspotConfiguration': true,
    'com.apple.security.application-groups': ['group.com.scanwren.app'],
  });

  const shareExtension = readPlist('expo-sharing-extension/Info.plist').NSExtension;
  assert.deepEqual(shareExtension.NSExtensionAttributes.NSExtensionActivationRule, {
    NSExtensionActivationSupportsImageWithMaxCount: 1,
  });

  const shortcutItems = infoPlist.UIApplicationShortcutItems as { UIApplicationShortcutItemTitle: string }[];
  const shortcutTitleKeys = shortcutItems.map((item) => item.UIApplicationShortcutItemTitle);
  assert.equal(shortcutTitleKeys.length, 4);
  assert.deepEqual(infoPlist.CFBundleLocalizations, LOCALES);
  for (const locale of LOCALES) {
    const strings = readText(`Scanwren/Supporting/${locale}.lproj/InfoPlist.strings`);
    for (const key of [...USAGE_DESCRIPTION_KEYS, ...shortcutTitleKeys]) {
      assert.match(strings, new RegExp(`^${key} = "[^"]+";$`, 'm'));
    }
  }
  checkTargets(projectRoot);
}
