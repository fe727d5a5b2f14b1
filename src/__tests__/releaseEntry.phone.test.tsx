// Renders index.tsx with the phone services. Only native modules are replaced.
import 'react-native-gesture-handler/jestSetup';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import { Camera as VisionCamera } from 'react-native-vision-camera';

import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@/components/root/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/internal/testing').requireContext(`${process.cwd()}/src/app`),
}));
jest.mock('../../modules/scanwren-native', () => ({ ScanwrenNative: { getElapsedRealtime: () => 0 } }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), addListener: () => ({ remove() {} }), remove() {}, release() {} };
  return { setAudioModeAsync: async () => undefined, createAudioPlayer: () => player };
});
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'granted', granted: true }) },
  CameraView: jest.fn(() => null),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: jest.requireActual('../../app.config').default },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'app:///',
  getLinkingURL: () => null,
  clearInitialURL() {},
}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync() {},
  enableAppSwitcherProtectionAsync() {},
  disableAppSwitcherProtectionAsync() {},
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('../../dev/node/openNodeConnection').openNodeConnection(),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice() {},
  useFrameOutput() {},
  usePhotoOutput() {},
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

configure({ asyncUtilTimeout: 8000 });

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('the release app scans a link with feedback and no ads, and renders every main screen', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const ReleaseApp = registerRootComponent.mock.calls[0][0];
  render(<ReleaseApp />);
  await act(() => new Promise(setImmediate));
  await waitFor(() => expect(CameraView).toHaveBeenCalled());

  const { barcodeScannerSettings, onBarcodeScanned } = CameraView.mock.lastCall[0];
  expect(barcodeScannerSettings.barcodeTypes).toHaveLength(13);
  const value = 'https://example.org/menu';
  await act(async () =>
    onBarcodeScanned({
      type: 'qr',
      ...Platform.select({ android: { data: 'display value', raw: value }, ios: { data: value } }),
    }),
  );
  await pressControl('button', 'Open URL');
  expect(Linking.openURL).toHaveBeenCalledWith(value);
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Ad')).toBeNull();
  await pressControl('button', 'Close');

  await pressControl('tab', 'History');
  expect(await screen.findByRole('button', { name: /example.org/ })).toBeTruthy();
  await pressControl('tab', 'Generator');
  expect(await screen.findByText('Make a QR code to share')).toBeTruthy();
  await pressControl('tab', 'Vault');
  await waitFor(() => expect(preventScreenCaptureAsync).toHaveBeenCalled());
  await pressControl('tab', 'Documents');
  await pressControl('button', 'Scan document');
  await waitFor(() => expect(VisionCamera).toHaveBeenCalled());
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  await pressControl('button', 'Close');
  await pressControl('button', 'Settings');
  expect(await screen.findByText('Detect sensitive codes')).toBeTruthy();
  expect(consoleError).not.toHaveBeenCalled();
}, 240_000);
