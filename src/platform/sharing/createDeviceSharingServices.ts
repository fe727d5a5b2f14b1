import { openSettings, openURL } from 'expo-linking';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { findNodeHandle, Platform } from 'react-native';
import Share from 'react-native-share';

import { escapeUriFileName } from '@/domain/export/fileNames';

import { getCompanionPackageName, getCompanionStoreUrl } from './companionConfig';
import type { CompanionApp, SharingServices, StagedFile } from './types';
import { ScanwrenNative } from '../../../modules/scanwren-native';
import { getDeviceFile } from '../files/deviceFileStore';

/** From this API level on, an app adds images to the MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

function getFileUri({ path }: StagedFile): string {
  return escapeUriFileName(getDeviceFile(path).uri);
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
    async openShareSheet(files, { title, anchor }) {
      const urls = files.map(getFileUri);
      const anchorTag = findNodeHandle(anchor?.current ?? null);
      const { success } = await Share.open({
        // On Android `urls` always sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
        ...(urls.length === 1 ? { url: urls[0] } : { urls }),
        ...(anchorTag !== null && { anchor: anchorTag }),
        type: files[0].mimeType,
        subject: title,
        failOnCancel: false,
      });
      return success;
    },
    companionApp: Platform.OS === 'android' ? androidCompanionApp : null,
  };
}
