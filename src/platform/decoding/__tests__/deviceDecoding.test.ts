import { scanFromURLAsync } from 'expo-camera';
import { addEventListener } from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { CAMERA_BARCODE_TYPES } from '@/domain/codes/cameraBarcodeTypes';
import { deviceFileStore } from '@/platform/files/deviceFileStore';
import { deleteOrphanedImages } from '@/services/decode/temporaryImages';

import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { ScanwrenNative } from '../../../../modules/scanwren-native';
import { deviceImageDecoder } from '../deviceImageDecoder';
import { deviceSharedImages } from '../deviceSharedImages';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('@/platform/files/deviceFileStore', () => ({ deviceFileStore: {} }));
jest.mock('../../../../modules/scanwren-native', () => ({
  ScanwrenNative: { decodeImageBarcodes: jest.fn() },
}));

const IMAGE_URI = 'file:///image.png';
const IMAGE_BYTES = Buffer.from('image bytes');
const RESULTS = [{ type: 256, data: 'value' }];

let storage;
beforeEach(async () => {
  jest.resetAllMocks();
  storage = await createTestStorage();
  Object.assign(deviceFileStore, storage.files);
});
afterEach(() => storage.dispose());

test('Android decodes with expo-camera, and with the local module when that rejects', async () => {
  Platform.OS = 'android';
  scanFromURLAsync.mockResolvedValueOnce([]).mockRejectedValueOnce(new Error('ML Kit is unavailable'));
  ScanwrenNative.decodeImageBarcodes.mockResolvedValue(RESULTS);
  expect(await deviceImageDecoder.decodeFile(IMAGE_URI)).toEqual([]);
  expect(await deviceImageDecoder.decodeFile(IMAGE_URI)).toEqual(RESULTS);
  expect(scanFromURLAsync).toHaveBeenCalledWith(IMAGE_URI, CAMERA_BARCODE_TYPES);
});

test('iOS decodes a retry with the local module, from a file that is deleted even on failure', async () => {
  Platform.OS = 'ios';
  const image = { encodeToBytes: () => IMAGE_BYTES };
  ScanwrenNative.decodeImageBarcodes
    .mockImplementationOnce(async (uri) =>
      IMAGE_BYTES.equals(await storage.files.readExternalFile(uri)) ? RESULTS : [],
    )
    .mockRejectedValueOnce(new Error('Vision failed'));
  expect(await deviceImageDecoder.decodeSkiaImage(image)).toEqual(RESULTS);
  await expect(deviceImageDecoder.decodeSkiaImage(image)).rejects.toThrow('Vision failed');
  expect(storage.findFilesContaining(IMAGE_BYTES)).toEqual([]);
});

test('a shared image outlives the cleared payload, but not the next launch', async () => {
  await storage.files.writeBytes('cache/expo-sharing/image.png', IMAGE_BYTES);
  Sharing.getSharedPayloads.mockReturnValue([{ shareType: 'image' }]);
  Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([
    { contentUri: await storage.files.getUri('cache/expo-sharing/image.png') },
  ]);
  Sharing.clearSharedPayloads.mockImplementation(() => storage.files.deletePath('cache/expo-sharing'));

  const uri = await deviceSharedImages.takeImage();
  await Sharing.clearSharedPayloads.mock.results[0].value;
  expect(IMAGE_BYTES.equals(await storage.files.readExternalFile(uri))).toBe(true);

  await storage.files.writeBytes('cache/ImagePicker/image.png', IMAGE_BYTES);
  await deleteOrphanedImages(storage.files);
  expect(storage.findFilesContaining(IMAGE_BYTES)).toEqual([]);
});

test('a shared link is cleared without being resolved', async () => {
  Sharing.getSharedPayloads.mockReturnValue([{ shareType: 'url', value: 'https://example.org' }]);
  expect(await deviceSharedImages.takeImage()).toBeNull();
  expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  expect(Sharing.clearSharedPayloads).toHaveBeenCalled();
});

test('only the link of a share notifies subscribers', () => {
  const listener = jest.fn();
  deviceSharedImages.subscribe(listener);
  for (const url of ['app://scan', 'app://expo-sharing']) addEventListener.mock.calls[0][1]({ url });
  expect(listener).toHaveBeenCalledTimes(1);
});
