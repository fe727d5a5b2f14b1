import { openURL } from 'expo-linking';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { ScanwrenNative } from '../../../../modules/scanwren-native';
import { systemAppState } from '../../appState';
import { createDeviceSharingServices } from '../createDeviceSharingServices';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { companionPackageName: 'org.example.pdf' } } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('../../../../modules/scanwren-native', () => ({
  ScanwrenNative: { sendImagesToPackage: jest.fn() },
}));
jest.mock('../../appState', () => ({ systemAppState: { subscribe: jest.fn(() => jest.fn()) } }));
jest.mock('../../files/deviceFileStore', () => ({
  getDeviceFile: (path) => ({ uri: encodeURI(`file:///${path}`), contentUri: `content://app/${path}` }),
}));

const FILES = ['cache/A, B 01.jpg', 'cache/A, B 02.jpg'].map((path) => ({ path, mimeType: 'image/jpeg' }));
const URIS = ['file:///cache/A%2C%20B%2001.jpg', 'file:///cache/A%2C%20B%2002.jpg'];
const anchor = { current: { measureInWindow: (callback) => callback(24, 900, 720, 56) } };
const { gallery, openShareSheet, companionApp } = createDeviceSharingServices();

afterEach(() => jest.clearAllMocks());

test.each(
  Platform.select({
    android: [
      [24, true],
      [29, true],
      [30, false],
      [36, false],
    ],
    ios: [
      ['16.4', true],
      ['30.0', true],
    ],
  }),
)('on system version %s, saving requests write-only access: %s', async (version, isRequested) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  for (const granted of [true, false]) {
    requestPermissionsAsync.mockReset().mockResolvedValue({ granted });
    expect(await gallery.requestWriteAccess()).toBe(granted || !isRequested);
    expect(requestPermissionsAsync.mock.calls).toEqual(isRequested ? [[true, []]] : []);
  }
});

test('an image is saved without an album, under a URI from which Android can read the type', async () => {
  await gallery.saveImage(FILES[0]);
  expect(Asset.create.mock.calls).toEqual([[URIS[0]]]);
});

test('several files go to one share sheet, without a permission or the native anchor option', async () => {
  expect(await openShareSheet(FILES, { title: 'A, B', anchor })).toBe(true);
  expect(Share.open.mock.calls).toEqual([
    [{ urls: URIS, type: 'image/jpeg', subject: 'A, B', failOnCancel: false }],
  ]);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('one file is shared as a single URL, and cancelling resolves to false', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
  expect(await openShareSheet([FILES[0]], { anchor })).toBe(false);
  expect(Share.open).toHaveBeenCalledWith({ url: URIS[0], type: 'image/jpeg', failOnCancel: false });
});

if (Platform.OS === 'android') {
  test('a share whose result is never reported ends on the return to the app', async () => {
    Share.open.mockReturnValueOnce(new Promise(() => undefined));
    const pendingResult = openShareSheet(FILES, {});
    systemAppState.subscribe.mock.calls[0][0]('active');
    expect(await pendingResult).toBe(false);
  });

  test.each([true, false])(
    'the companion app is sent ordered content URIs; installed: %s',
    async (isInstalled) => {
      ScanwrenNative.sendImagesToPackage.mockResolvedValue(isInstalled);
      expect(await companionApp.sendImages(FILES, 'A, B')).toBe(isInstalled);
      expect(ScanwrenNative.sendImagesToPackage).toHaveBeenCalledWith(
        'org.example.pdf',
        FILES.map(({ path }) => `content://app/${path}`),
        'image/jpeg',
        'A, B',
      );
    },
  );

  test('the store address follows the configured application id', async () => {
    await companionApp.openStorePage();
    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/apps/details?id=org.example.pdf');
  });
} else {
  test('on iPad, the popover for one file points at the anchor view', async () => {
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValueOnce(true);
    await openShareSheet([FILES[0]], { anchor });
    expect(shareAsync).toHaveBeenCalledWith(URIS[0], { anchor: { x: 24, y: 900, width: 720, height: 56 } });
    expect(Share.open).not.toHaveBeenCalled();
  });

  test('there is no companion app to address', () => expect(companionApp).toBeNull());
}
