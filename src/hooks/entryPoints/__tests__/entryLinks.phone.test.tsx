import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as linking from 'expo-linking';
import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import * as nativeIntent from '@/app/+native-intent';
import { markExternalLaunch } from '@/services/systemUi';

import { prebuildProject, runInTemporaryDirectory } from '../../../../scripts/native/expoCli';
import { listFiles } from '../../../../scripts/native/listFiles';
import { useEntryLinkNavigation } from '../useEntryLinkNavigation';

jest.mock('expo-linking', () => ({
  createURL: () => 'app:///',
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('@/services/systemUi', () => ({ markExternalLaunch: jest.fn() }));

const APP_DIRECTORY = path.join(__dirname, '../../../app');
const ALL_ROUTES = {
  'Scan code': '/scan',
  'Scan document': '/document',
  'Create QR': '/generate',
  Documents: '/documents',
};

/** Where each platform's prebuilt project names the labels and links of its entry points, in the same order. */
const PREBUILT_FILES = Platform.select({
  android: {
    strings: ['android/app/src/main/res/values/strings.xml', /"(\w+)">(.+)</g],
    widget: {
      labelKeys: ['android/app/src/main/res/layout/entry_widget.xml', /contentDescription="@string\/(\w+)/g],
      links: ['android/app/src/main/res/values/entry_arrays.xml', /(app:\/\/\w+)/g],
    },
    shortcuts: {
      labelKeys: ['android/app/src/main/res/xml/entry_shortcuts.xml', /ShortLabel="@string\/(\w+)/g],
      links: ['android/app/src/main/res/xml/entry_shortcuts.xml', /data="(.+?)"/g],
    },
    tiles: {
      labelKeys: ['android/app/src/main/AndroidManifest.xml', /<service .*label="@string\/(\w+)/g],
      links: ['android/app/src/main/AndroidManifest.xml', /LINK" android:value="(.+?)"/g],
    },
  },
  ios: {
    strings: ['ios/Scanwren/Supporting/en.lproj/InfoPlist.strings', /(\w+) = "(.+)"/g],
    widget: {
      labelKeys: ['ios/ScanwrenWidget/EntryWidgetData.swift', /labelKey: "(\w+)/g],
      links: ['ios/ScanwrenWidget/EntryWidgetData.swift', /string: "(.+?)"/g],
    },
    shortcuts: {
      labelKeys: ['ios/Scanwren/Info.plist', /ItemTitle<\/key>\s*<string>(.+)</g],
      links: ['ios/Scanwren/Info.plist', /ItemType<\/key>\s*<string>(.+)</g],
    },
  },
});

const linksByEntryPoint = {};
let mountedScreens;

beforeAll(
  () =>
    runInTemporaryDirectory((projectRoot) => {
      prebuildProject(projectRoot, Platform.OS);
      const readMatches = ([file, pattern]) =>
        Array.from(readFileSync(path.join(projectRoot, file), 'utf8').matchAll(pattern), (match) =>
          match.slice(1),
        );
      const { strings, ...entryPoints } = PREBUILT_FILES;
      const labels = Object.fromEntries(readMatches(strings));
      for (const [name, { labelKeys, links }] of Object.entries(entryPoints)) {
        linksByEntryPoint[name] = Object.fromEntries(
          readMatches(labelKeys).map(([key], index) => [labels[key], readMatches(links)[index][0]]),
        );
      }
    }),
  180_000,
);

function RootLayout() {
  useEntryLinkNavigation();
  return <Stack />;
}

/** The app's route files, each replaced by a screen that records its mounts. e2e/ covers the real screens. */
function createRoutes() {
  const routeNames = listFiles(APP_DIRECTORY, '.tsx')
    .map((file) => path.relative(APP_DIRECTORY, file).replaceAll(path.sep, '/').replace('.tsx', ''))
    .filter((name) => !name.endsWith('_layout'));
  const createScreen = (name) =>
    function RecordingScreen() {
      useEffect(() => void mountedScreens.push(name), []);
      return null;
    };
  return {
    ...Object.fromEntries(routeNames.map((name) => [name, createScreen(name)])),
    _layout: { default: RootLayout, unstable_settings: { anchor: '(tabs)' } },
    '(tabs)/_layout': { default: () => <Tabs tabBar={() => null} />, unstable_settings: { anchor: 'scan' } },
    '+native-intent': nativeIntent,
  };
}

/** The router itself gets only the root URL, as on Android after its 150 ms timeout. */
async function launchApp(link = null) {
  mountedScreens = [];
  linking.getLinkingURL.mockReturnValue(link);
  linking.clearInitialURL.mockImplementation(() => linking.getLinkingURL.mockReturnValue(null));
  renderRouter(createRoutes());
  await act(async () => {});
}

const openLink = (url) => act(() => linking.addEventListener.mock.lastCall[1]({ url }));

/** Presses Back until the app would close, and returns each pathname on the way. */
function listBackPathnames() {
  const pathnames = [];
  while (router.canGoBack()) {
    act(() => router.back());
    pathnames.push(screen.getPathname());
  }
  return pathnames;
}

test('acceptance check 12: the widget’s "create QR" link opens the Generator', async () => {
  await launchApp(linksByEntryPoint.widget['Create QR']);
  expect(screen).toHavePathname('/generate');
  expect(mountedScreens).toEqual(['(tabs)/generate']);
});

test('every prebuilt link opens its screen from a cold start and from the background', async () => {
  for (const [entryPoint, links] of Object.entries(linksByEntryPoint)) {
    expect(Object.keys(links)).toEqual(Object.keys(ALL_ROUTES).slice(0, entryPoint === 'tiles' ? 2 : 4));
    for (const [label, link] of Object.entries(links)) expect(link).toBe(linksByEntryPoint.widget[label]);
  }
  for (const [label, pathname] of Object.entries(ALL_ROUTES)) {
    await launchApp(linksByEntryPoint.widget[label]);
    expect(screen).toHavePathname(pathname);
    expect(mountedScreens.map((name) => `/${path.basename(name)}`)).toContain(pathname);
    expect(listBackPathnames()).toEqual(pathname === '/scan' ? [] : ['/scan']);

    act(() => router.navigate('/history'));
    markExternalLaunch.mockClear();
    await openLink(linksByEntryPoint.widget[label]);
    expect(screen).toHavePathname(pathname);
    expect(markExternalLaunch).toHaveBeenCalledTimes(1);
    screen.unmount();
  }
});

test('a launch link is used once', async () => {
  await launchApp('app://documents');
  expect(linking.getLinkingURL()).toBeNull();
});

test('a link outside the allowlist opens the Scanner', async () => {
  await launchApp('app://vault');
  expect(screen).toHavePathname('/scan');
  await openLink('app://generate');
  await openLink('app://vault');
  expect(screen).toHavePathname('/scan');
  expect(mountedScreens).toEqual(['(tabs)/scan', '(tabs)/generate']);
});

test('links return to a running capture, with its parameters and the editor beneath it', async () => {
  await launchApp();
  act(() => router.push('/editor/7'));
  act(() => router.push('/document?documentId=7'));
  for (const host of ['document', 'expo-sharing', 'expo-sharing', 'document'])
    await openLink(`app://${host}`);

  expect(screen).toHavePathnameWithParams('/document?documentId=7');
  expect(mountedScreens).toEqual(['(tabs)/scan', 'editor/[documentId]', 'document', 'shared-image']);
  expect(listBackPathnames()).toEqual(['/editor/7', '/scan']);
});

test('a link to a tab reuses the mounted tabs', async () => {
  await launchApp('app://document');
  for (const host of ['generate', 'documents', 'document', 'generate', 'generate']) {
    await openLink(`app://${host}`);
    expect(screen).toHavePathname(`/${host}`);
  }
  expect(mountedScreens.filter((name) => name === '(tabs)/generate')).toHaveLength(1);
  expect(listBackPathnames()).toEqual(['/scan']);
});
