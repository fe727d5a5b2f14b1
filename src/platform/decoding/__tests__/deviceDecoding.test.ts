import { scanFromURLAsync } from 'expo-camera';
import { addEventListener } from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { CAMERA_BARCODE_TYPES } from '@/domain/codes/cameraBarcodeTypes';
import { deviceFileStore } from '@/platform/files/deviceFileStore';
import { normalizeDevicePhoto } from '@/platform/imaging/normalizeDevicePhoto';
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
jest.mock('@/platform/imaging/normalizeDevicePhoto', () => ({ normalizeDevicePhoto: jest.fn() }));
jest.mock('../../../../modules/scanwren-native', () => ({
  ScanwrenNative: { decodeImageBarcodes: jest.fn() },
}));

const PHOTO = { uri: 'file:///image.png', width: 4000, height: 3000 };
const IMAGE_BYTES = Buffer.from('image bytes');
const RESULTS = [{ type: 256, data: 'value' }];

let storage;
beforeEach(async () => {
  jest.resetAllMocks();
  storage = await createTestStorage();
  Object.assign(deviceFileStore, storage.files);
});
afterEach(() => storage.dispose());

const decodeStoredImage = async (uri) =>
  IMAGE_BYTES.equals(await storage.files.readExternalFile(uri)) ? RESULTS : [];

test('Android decodes with expo-camera, and with the local module when that rejects', async () => {
  Platform.OS = 'android';
  scanFromURLAsync.mockResolvedValueOnce([]).mockRejectedValueOnce(new Error('ML Kit is unavailable'));
  ScanwrenNative.decodeImageBarcodes.mockResolvedValue(RESULTS);
  expect(await deviceImageDecoder.decodeFile(PHOTO)).toEqual([]);
  expect(await deviceImageDecoder.decodeFile(PHOTO)).toEqual(RESULTS);
  expect(scanFromURLAsync).toHaveBeenCalledWith(PHOTO.uri, CAMERA_BARCODE_TYPES);
});

test('Android decodes a payload that is not UTF-8 with the local module', async () => {
  Platform.OS = 'android';
  scanFromURLAsync.mockResolvedValue([{ type: 256, data: null, raw: 'WIFI:S:Caf\uFFFD;;' }]);
  ScanwrenNative.decodeImageBarcodes.mockResolvedValue([{ type: 256, data: 'WIFI:S:Café;;' }]);
  expect(await deviceImageDecoder.decodeFile(PHOTO)).toEqual([{ type: 256, data: 'WIFI:S:Café;;' }]);
});

test('Android decodes a reduced copy of a 50 MP photo, and deletes it', async () => {
  Platform.OS = 'android';
  normalizeDevicePhoto.mockResolvedValue({ bytes: IMAGE_BYTES });
  scanFromURLAsync.mockImplementation(decodeStoredImage);
  expect(await deviceImageDecoder.decodeFile({ ...PHOTO, width: 8160, height: 6120 })).toEqual(RESULTS);
  expect(storage.findFilesContaining(IMAGE_BYTES)).toEqual([]);
});

test('iOS decodes a file with the local module only', async () => {
  Platform.OS = 'ios';
  ScanwrenNative.decodeImageBarcodes.mockResolvedValue(RESULTS);
  expect(await deviceImageDecoder.decodeFile(PHOTO)).toEqual(RESULTS);
  expect(scanFromURLAsync).not.toHaveBeenCalled();
});

test.each(['android', 'ios'])(
  '%s passes a retry to the local module in a temporary file',
  async (platform) => {
    Platform.OS = platform;
    const image = { encodeToBytes: () => IMAGE_BYTES };
    ScanwrenNative.decodeImageBarcodes
      .mockImplementationOnce(decodeStoredImage)
      .mockRejectedValueOnce(new Error('Decoder failed'));
    expect(await deviceImageDecoder.decodeSkiaImage(image)).toEqual(RESULTS);
    await expect(deviceImageDecoder.decodeSkiaImage(image)).rejects.toThrow('Decoder failed');
    expect(storage.findFilesContaining(IMAGE_BYTES)).toEqual([]);
    expect(scanFromURLAsync).not.toHaveBeenCalled();
  },
);

test('a failed deletion of a retry’s file does not discard its codes', async () => {
  deviceFileStore.deleteExternalFile = () => Promise.reject(new Error('EIO'));
  ScanwrenNative.decodeImageBarcodes.mockResolvedValue(RESULTS);
  expect(await deviceImageDecoder.decodeSkiaImage({ encodeToBytes: () => IMAGE_BYTES })).toEqual(RESULTS);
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
  await storage.files.writeBytes('cache/expo-sharing/image.png', IMAGE_BYTES);
  await deleteOrphanedImages(storage.files);
  expect(storage.findFilesContaining(IMAGE_BYTES)).toEqual([]);

  // A recreated activity repeats the call in the same process.
  await storage.files.writeBytes('cache/ImagePicker/image.png', IMAGE_BYTES);
  await deleteOrphanedImages(storage.files);
  expect(storage.findFilesContaining(IMAGE_BYTES)).toHaveLength(1);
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
