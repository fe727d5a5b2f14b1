import { act, render } from '@testing-library/react-native';
import { Camera as ExpoCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Camera, useFrameOutput, usePhotoOutput } from 'react-native-vision-camera';

import DeviceDocumentCamera from '../DeviceDocumentCamera';
import { requestCameraAccess } from '../requestCameraAccess';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback, value) => callback(value) }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 }, UHD_4_3: { width: 3024, height: 4032 } },
  useCameraDevice: () => ({ hasTorch: true }),
  useFrameOutput: jest.fn(),
  usePhotoOutput: jest.fn(() => ({ capturePhoto: async () => mockPhoto })),
}));

jest.mock('../../files/deviceFileStore', () => ({
  getDeviceFile: () => ({ uri: 'file:///app%20cache/photo.jpg', parentDirectory: { create() {} } }),
}));

const mockPhoto = { width: 3000, height: 4000, saveToFileAsync: jest.fn(), dispose: jest.fn() };

function renderCamera() {
  const props = { ref: createRef(), isTorchOn: true, onFrame: jest.fn(), onFailure: jest.fn() };
  render(<DeviceDocumentCamera {...props} />);
  return props;
}

const getLastArgument = (mock) => mock.mock.lastCall[0];

test('a padded luminance plane gives the page corners, and the frame is disposed', () => {
  const { onFrame } = renderCamera();
  const bytesPerRow = 512;
  const plane = new Uint8Array(bytesPerRow * 640).fill(60);
  for (let row = 128; row < 512; row++) plane.fill(220, row * bytesPerRow + 96, row * bytesPerRow + 384);
  const frame = {
    width: 480,
    height: 640,
    bytesPerRow: 0,
    dispose: jest.fn(),
    getPlanes: () => [{ bytesPerRow, getPixelBuffer: () => plane.buffer }],
  };

  expect(getLastArgument(useFrameOutput)).toMatchObject({
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
  });
  getLastArgument(useFrameOutput).onFrame(frame);
  expect(getLastArgument(onFrame).quad[2]).toEqual({ x: expect.closeTo(0.8, 1), y: expect.closeTo(0.8, 1) });
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('the torch is set only after the session starts, and only an error before that is a failure', () => {
  const { onFailure } = renderCamera();
  expect(getLastArgument(Camera).torchMode).toBeUndefined();
  getLastArgument(Camera).onError(new Error('camera is in use'));
  act(() => getLastArgument(Camera).onStarted());
  getLastArgument(Camera).onError(new Error('torch request was cancelled'));
  expect(getLastArgument(Camera).torchMode).toBe('on');
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('an error in the same tick as the stop of a running session is a failure', () => {
  const { onFailure } = renderCamera();
  act(() => getLastArgument(Camera).onStarted());
  const { onStopped, onError } = getLastArgument(Camera);
  act(() => {
    onStopped();
    onError(new Error('camera is disabled'));
  });
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test.each([
  [{ granted: true, canAskAgain: true }, Platform.OS === 'ios'],
  [{ granted: false, canAskAgain: true }, Platform.OS === 'ios'],
  [{ granted: false, canAskAgain: false }, true],
])('an access request with the response %j opens the settings: %s', async (response, expectsSettings) => {
  openSettings.mockClear();
  ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(response);
  await requestCameraAccess();
  expect(openSettings).toHaveBeenCalledTimes(Number(expectsSettings));
});

test('a photo is saved as a JPEG in the cache and disposed', async () => {
  const { ref } = renderCamera();
  expect(getLastArgument(usePhotoOutput).containerFormat).toBe('jpeg');
  expect(await ref.current.takePhoto()).toEqual({
    uri: 'file:///app%20cache/photo.jpg',
    width: 3000,
    height: 4000,
  });
  expect(mockPhoto.saveToFileAsync).toHaveBeenCalledWith('/app cache/photo.jpg');
  expect(mockPhoto.dispose).toHaveBeenCalledTimes(1);
});
