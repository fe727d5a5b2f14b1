import { renderHook } from '@testing-library/react-native';
import * as linking from 'expo-linking';
import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import * as nativeIntent from '@/app/+native-intent';
import { useServices } from '@/contexts/ServicesContext';
import { useEntryLinkNavigation } from '@/hooks/entryPoints/useEntryLinkNavigation';
import { decodeImage } from '@/services/decode/decodeImage';
import { pickPhoto } from '@/services/decode/pickPhoto';

import { useImageDecode } from '../useImageDecode';
import { useIncomingImages } from '../useIncomingImages';
import { useSharedImage } from '../useSharedImage';

jest.mock('expo-linking', () => ({
  createURL: () => 'app:///',
  getLinkingURL: jest.fn(),
  clearInitialURL() {},
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));
jest.mock('@/contexts/ServicesContext', () => ({ useServices: jest.fn() }));
jest.mock('@/services/decode/decodeImage', () => ({ decodeImage: jest.fn() }));
jest.mock('@/services/decode/pickPhoto', () => ({ pickPhoto: jest.fn() }));

const listeners = new Set();
const storedUris = new Set();
let pendingUri = null;

useServices.mockReturnValue({
  files: {
    deletePath: () => Promise.resolve().then(() => storedUris.clear()),
    deleteExternalFile: async (uri) => storedUris.delete(uri),
  },
  loadImageDecoder: async () => ({ getImageSize: async () => ({ width: 1, height: 1 }) }),
  sharedImages: {
    hasImage: () => pendingUri !== null,
    async takeImage() {
      const uri = pendingUri;
      pendingUri = null;
      if (uri) storedUris.add(uri);
      return uri;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  },
});

function RootLayout() {
  useEntryLinkNavigation();
  useIncomingImages();
  return <Stack />;
}

function SharedImageProbe() {
  return <Text>{useSharedImage().image?.uri}</Text>;
}

function notifyShare(uri) {
  pendingUri = uri;
  return act(async () => listeners.forEach((listener) => listener()));
}

test.each([
  ['with its link', 'app://expo-sharing'],
  ['without its link', null],
])('a share at launch %s opens once, and only another image replaces it', async (_title, launchLink) => {
  pendingUri = 'first';
  linking.getLinkingURL.mockReturnValue(launchLink);
  renderRouter({
    _layout: { default: RootLayout, unstable_settings: { anchor: 'scan' } },
    scan: () => null,
    'shared-image': SharedImageProbe,
    '+native-intent': nativeIntent,
  });
  await act(async () => {});
  expect(screen).toHavePathname('/shared-image');
  await notifyShare(null);
  expect(screen.getByText('first')).toBeTruthy();
  expect([...storedUris]).toEqual(['first']);

  await notifyShare('second');
  expect(screen.getByText('second')).toBeTruthy();
  expect([...storedUris]).toEqual(['second']);

  await act(async () => router.back());
  expect(screen).toHavePathname('/scan');
  expect([...storedUris]).toEqual([]);
});

test('opening the picker cancels the running decode', async () => {
  let resolveDecode;
  decodeImage.mockReturnValue(new Promise((resolve) => (resolveDecode = resolve)));
  pickPhoto.mockResolvedValueOnce({ uri: 'picked' }).mockReturnValue(new Promise(() => {}));
  const onCodes = jest.fn();
  const { result } = renderHook(() => useImageDecode(onCodes, { acceptsMultiple: false }));
  await act(async () => result.current.pickImage());
  await act(async () => result.current.pickImage());
  await act(async () => resolveDecode({ status: 'found', codes: [{ format: 'qr_code', value: 'stale' }] }));
  expect(onCodes).not.toHaveBeenCalled();
  expect(result.current.state).toEqual({ status: 'picking' });
});
