import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { deviceFileStore } from '@/platform/files/deviceFileStore';

import { loadNodeSkia } from '../../../../dev/node/loadNodeSkia';
import { createPagePhoto, readPageNumber } from '../../../../e2e/support/documentScenes';
import { normalizeDevicePhoto } from '../normalizeDevicePhoto';
import { runDevicePageTask } from '../runDevicePageTask';

let mockSkia;
let mockFileHeader;

/** Rebuilds a worklet from its source text and captured values, as another runtime does. */
function mockTransferValue(value) {
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} is captured by a worklet but is not a worklet`);
    return new Function(`return (${value.__initData.code})`)().bind({
      __closure: mockTransferValue(value.__closure),
    });
  }
  if (value === mockSkia || value === null || typeof value !== 'object' || ArrayBuffer.isView(value))
    return value;
  if (Array.isArray(value)) return value.map(mockTransferValue);
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, mockTransferValue(entry)]));
}

jest.mock('@shopify/react-native-skia', () => ({
  get Skia() {
    return mockSkia;
  },
}));
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_, worklet) => mockTransferValue(worklet)(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ open: () => ({ readBytes: () => mockFileHeader, close: jest.fn() }) })),
}));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('@/platform/files/deviceFileStore', () => ({
  deviceFileStore: { readExternalFile: async (uri) => `bytes of ${uri}`, deleteExternalFile: jest.fn() },
}));

test('every page task runs from its serialised worklet alone', async () => {
  mockSkia = await loadNodeSkia();
  const originalBytes = new Uint8Array(await createPagePhoto({ pageNumber: 6, width: 180, height: 240 }));
  const corners = await runDevicePageTask('detectCorners', originalBytes);
  const [{ bytes }] = await runDevicePageTask('renderPage', {
    originalBytes,
    edits: { corners, rotation: 0, filter: 'auto' },
    outputs: [{ format: 'jpeg', longSide: 120, quality: 90 }],
  });
  const { dataUris } = await runDevicePageTask('renderPreviews', { originalBytes, corners });
  const previews = Object.values(dataUris).map((uri) => Buffer.from(uri.split(',')[1], 'base64'));
  expect(await Promise.all([bytes, ...previews].map(readPageNumber))).toEqual(Array(6).fill(6));
});

describe('normalizeDevicePhoto', () => {
  const release = jest.fn();
  const saveAsync = jest.fn(async ({ format }) => ({ uri: `copy.${format}`, width: 3, height: 4 }));

  beforeEach(() => {
    jest.clearAllMocks();
    mockFileHeader = Buffer.from('....ftyp');
    Image.loadAsync.mockResolvedValue({ release });
    ImageManipulator.manipulate.mockReturnValue({
      release,
      renderAsync: async () => ({ release, saveAsync }),
    });
  });

  test.each([
    ['....ftyp', 'jpeg'],
    ['RIFF....', 'png'],
  ])('encodes a file with header %s as %s and leaves no copy', async (header, format) => {
    mockFileHeader = Buffer.from(header);
    expect(await normalizeDevicePhoto('file:///photo')).toEqual({
      bytes: `bytes of copy.${format}`,
      width: 3,
      height: 4,
    });
    expect(Image.loadAsync).toHaveBeenCalledWith(
      { uri: 'file:///photo' },
      { maxWidth: 3000, maxHeight: 3000 },
    );
    expect(deviceFileStore.deleteExternalFile).toHaveBeenCalledWith(`copy.${format}`);
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(release).toHaveBeenCalledTimes(3);
  });

  test('distinguishes a damaged file from exhausted memory and a full disk', async () => {
    Image.loadAsync.mockRejectedValueOnce(new Error('Failed to load'));
    expect(await normalizeDevicePhoto('file:///photo')).toBeNull();
    Image.loadAsync.mockRejectedValueOnce(new Error('Failed to load the image: java.lang.OutOfMemoryError'));
    await expect(normalizeDevicePhoto('file:///photo')).rejects.toThrow('OutOfMemoryError');
    saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(normalizeDevicePhoto('file:///photo')).rejects.toThrow('ENOSPC');
    expect(release).toHaveBeenCalledTimes(3);
  });
});
