import { resolveSettings } from '@/domain/settings';
import { useSettingsStore } from '@/store/settingsStore';

import { FakeAppState } from '../../../../dev/FakeAppState';
import { playFeedback, startFeedback } from '../playFeedback';

let services, playedSounds, loadedPlayers, pulseTimes, stopFeedback;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  useSettingsStore.setState(resolveSettings({}));
  playedSounds = [];
  pulseTimes = [];
  loadedPlayers = new Set();
  services = {
    appState: new FakeAppState(),
    playHapticPulse: jest.fn(async () => void pulseTimes.push(Date.now())),
    loadSound: jest.fn(async (name) => {
      const player = {
        play: async (volume) => void playedSounds.push([name, volume]),
        release: () => loadedPlayers.delete(player),
      };
      loadedPlayers.add(player);
      return player;
    }),
  };
  stopFeedback = startFeedback(services);
});

afterEach(() => stopFeedback());

test('players load after the first render, and a cue then starts synchronously', async () => {
  expect(services.loadSound).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  playFeedback('scanSuccess');
  expect(playedSounds).toEqual([['chirp', 0.7]]);
  expect(services.playHapticPulse.mock.calls).toEqual([['strong']]);
});

test('a scan before the players have loaded is still heard', async () => {
  playFeedback('scanSuccess');
  await jest.runAllTimersAsync();
  expect(playedSounds).toHaveLength(1);
});

test.each([
  ['scanSuccess', 'chime', [0]],
  ['pageCaptured', 'shutter', [0, 180]],
  ['scanDuplicate', 'duplicate', [0, 90, 180]],
])('%s has its own sound and rhythm', async (cue, soundName, expectedPulseTimes) => {
  useSettingsStore.setState({ soundTone: 'chime', soundVolume: 0.3, vibrationStrength: 'light' });
  playFeedback(cue);
  await jest.runAllTimersAsync();
  expect(playedSounds).toEqual([[soundName, 0.3]]);
  expect(pulseTimes).toEqual(expectedPulseTimes);
  expect(services.playHapticPulse).toHaveBeenLastCalledWith('light');
});

test('five scans in a second give five cues', async () => {
  for (let index = 0; index < 5; index++) {
    playFeedback('scanSuccess');
    await jest.advanceTimersByTimeAsync(200);
  }
  expect([playedSounds.length, pulseTimes.length]).toEqual([5, 5]);
});

test('players are released in the background and on stop, and reloaded on return', async () => {
  const playerCounts = [];
  for (const step of [
    () => undefined,
    () => services.appState.setStatus('background'),
    () => services.appState.setStatus('active'),
    stopFeedback,
  ]) {
    step();
    await jest.runAllTimersAsync();
    playerCounts.push(loadedPlayers.size);
  }
  expect(playerCounts).toEqual([3, 0, 3, 0]);
});

test.each([
  ['a failed load', () => Promise.reject(new Error('audio session is busy'))],
  ['a failed play', async () => ({ play: () => Promise.reject(new Error('interrupted')), release() {} })],
])('%s leaves the vibration, and the next cue has sound again', async (_, loadFailingSound) => {
  services.loadSound.mockImplementationOnce(loadFailingSound);
  for (const expectedCounts of [
    [0, 1],
    [1, 2],
  ]) {
    playFeedback('scanSuccess');
    await jest.runAllTimersAsync();
    expect([playedSounds.length, pulseTimes.length]).toEqual(expectedCounts);
  }
});

test('a haptics error leaves the sound', async () => {
  services.playHapticPulse.mockRejectedValue(new Error('no vibrator'));
  playFeedback('scanDuplicate');
  await jest.runAllTimersAsync();
  expect(playedSounds).toHaveLength(1);
});
