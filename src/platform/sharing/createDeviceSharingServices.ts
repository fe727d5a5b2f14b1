import { openSettings, openURL } from 'expo-linking';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { type LayoutRectangle, Platform, type View } from 'react-native';
import Share from 'react-native-share';

import { escapeUriFileName } from '@/domain/export/fileNames';

import { getCompanionPackageName, getCompanionStoreUrl } from './companionConfig';
import type { CompanionApp, ShareSheetOptions, SharingServices, StagedFile } from './types';
import { ScanwrenNative } from '../../../modules/scanwren-native';
import { systemAppState } from '../appState';
import { getDeviceFile } from '../files/deviceFileStore';

/** From this API level on, an app adds images to the MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

function getFileUri({ path }: StagedFile): string {
  return escapeUriFileName(getDeviceFile(path).uri);
}

function measureView(view: View): Promise<LayoutRectangle> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/**
 * On Android, react-native-share settles only for RESULT_OK and RESULT_CANCELED. A target that returns another
 * code would block every later transfer, so the return to the app also ends the share.
 */
function waitForShareResult(pendingResult: Promise<{ success: boolean }>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const unsubscribe = systemAppState.subscribe((status) => {
      if (Platform.OS !== 'android' || status !== 'active') return;
      unsubscribe();
      resolve(false);
    });
    void pendingResult.then(({ success }) => resolve(success), reject).finally(unsubscribe);
  });
}

async function openShareSheet(files: StagedFile[], { title, anchor }: ShareSheetOptions): Promise<boolean> {
  const urls = files.map(getFileUri);
  // react-native-share anchors its popover to the centre of the window. Its undocumented `anchor` option
  // reads a `bridge` property that the module does not implement, so it must not be passed.
  if (Platform.OS === 'ios' && Platform.isPad && anchor?.current && urls.length === 1) {
    await shareAsync(urls[0], { anchor: await measureView(anchor.current) });
    // expo-sharing does not report whether a target was chosen.
    return false;
  }
  const pendingResult = Share.open({
    // On Android `urls` always sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: files[0].mimeType,
    subject: title,
    failOnCancel: false,
  });
  return waitForShareResult(pendingResult);
}

const androidCompanionApp: CompanionApp = {
  sendImages: (files, title) =>
    ScanwrenNative.sendImagesToPackage(
      getCompanionPackageName(),
      files.map(({ path }) => getDeviceFile(path).contentUri),
      files[0].mimeType,
      title,
    ),
  openStorePage: async () => void (await openURL(getCompanionStoreUrl())),
};

export function createDeviceSharingServices(): SharingServices {
  return {
    gallery: {
      async requestWriteAccess() {
        if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
        const writeOnly = true;
        return (await requestPermissionsAsync(writeOnly, [])).granted;
      },
      saveImage: async (file) => void (await Asset.create(getFileUri(file))),
      openPermissionSettings: openSettings,
    },
    openShareSheet,
    companionApp: Platform.OS === 'android' ? androidCompanionApp : null,
  };
}
