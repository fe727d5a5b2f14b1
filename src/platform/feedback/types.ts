import type { Settings } from '@/domain/settings';

export interface SoundPlayer {
  /** Plays from the start, also while already playing. `volume` is in 0..1. */
  play(volume: number): Promise<void>;
  release(): void;
}

export interface FeedbackServices {
  loadSound(assetId: number): Promise<SoundPlayer>;
  playHapticPulse(strength: Settings['vibrationStrength']): Promise<void>;
}
