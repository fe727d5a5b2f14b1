import type { AppServices } from '@/platform/services';
import { useSettingsStore } from '@/store/settingsStore';

import { createSoundBank, type SoundName } from './createSoundBank';

/** Cues differ in pulse count and rhythm, so that they stay distinct at either vibration strength. */
const PULSE_OFFSETS_MS = { scanSuccess: [0], pageCaptured: [0, 180], scanDuplicate: [0, 90, 180] };

export type FeedbackCue = keyof typeof PULSE_OFFSETS_MS;

type FeedbackDependencies = Pick<AppServices, 'appState' | 'loadSound' | 'playHapticPulse'>;

let session: { services: FeedbackDependencies; soundBank: ReturnType<typeof createSoundBank> } | null = null;

function getSoundNames(): Record<FeedbackCue, SoundName> {
  return {
    scanSuccess: useSettingsStore.getState().soundTone,
    scanDuplicate: 'duplicate',
    pageCaptured: 'shutter',
  };
}

/** Loads the players and keeps them only while the app is in the foreground. Returns the function that stops this. */
export function startFeedback(services: FeedbackDependencies): () => void {
  const soundBank = createSoundBank(services.loadSound);
  const preloadSounds = () => {
    if (useSettingsStore.getState().sound) Object.values(getSoundNames()).forEach(soundBank.preloadSound);
  };
  session = { services, soundBank };
  const preloadTimer = setTimeout(preloadSounds, 0);
  const unsubscribe = services.appState.subscribe((status) => {
    if (status === 'background') soundBank.releaseSounds();
    if (status === 'active') preloadSounds();
  });
  return () => {
    clearTimeout(preloadTimer);
    unsubscribe();
    soundBank.releaseSounds();
    session = null;
  };
}

/** Starts the enabled parts of `cue` synchronously, or only `channel` for a preview. Never throws. */
export function playFeedback(cue: FeedbackCue, channel?: 'sound' | 'vibration'): void {
  const { sound, soundVolume, vibration, vibrationStrength } = useSettingsStore.getState();
  if (sound && channel !== 'vibration') void session?.soundBank.playSound(getSoundNames()[cue], soundVolume);
  if (!vibration || channel === 'sound') return;
  const playPulse = () => void session?.services.playHapticPulse(vibrationStrength).catch(() => undefined);
  for (const offsetMs of PULSE_OFFSETS_MS[cue]) {
    if (offsetMs === 0) playPulse();
    else setTimeout(playPulse, offsetMs);
  }
}
