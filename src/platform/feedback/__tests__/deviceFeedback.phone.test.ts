import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';

import { loadDeviceSound } from '../loadDeviceSound';
import { playHapticPulse } from '../playHapticPulse';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

let calls, nativePlayer, emitStatus;

beforeEach(() => {
  jest.clearAllMocks();
  calls = [];
  nativePlayer = {
    ...Object.fromEntries(
      ['play', 'pause', 'seekTo', 'remove', 'release'].map((name) => [name, () => calls.push(name)]),
    ),
    addListener(_, listener) {
      emitStatus = listener;
      return { remove: () => calls.push('removeListener') };
    },
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
});

test('the audio mode obeys silent mode and mixes with other apps', async () => {
  await loadDeviceSound(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
});

test('no player exists if the audio mode could not be set', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('session is busy'));
  await expect(loadDeviceSound(1)).rejects.toThrow('session is busy');
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('a finished sound is rewound ahead, and a playing one restarts', async () => {
  const player = await loadDeviceSound(1);
  void player.play(0.4);
  expect([calls.splice(0), nativePlayer.volume]).toEqual([['play'], 0.4]);

  emitStatus({ didJustFinish: true });
  await new Promise(setImmediate);
  void player.play(0.4);
  expect(calls.splice(0)).toEqual(['pause', 'seekTo', 'play']);

  await player.play(0.4);
  expect(calls.splice(0)).toEqual(['pause', 'seekTo', 'play']);
  player.release();
  expect(calls).toEqual(['removeListener', 'remove', 'release']);
});

test.each([
  ['light', 'light'],
  ['strong', 'heavy'],
])('a %s pulse is a %s impact', async (strength, style) => {
  await playHapticPulse(strength);
  expect(impactAsync.mock.calls).toEqual([[style]]);
});
