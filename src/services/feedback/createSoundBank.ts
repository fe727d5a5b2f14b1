import type { FeedbackServices, SoundPlayer } from '@/platform/feedback/types';

import beep from '../../../assets/sounds/beep.wav';
import chime from '../../../assets/sounds/chime.wav';
import chirp from '../../../assets/sounds/chirp.wav';
import duplicate from '../../../assets/sounds/duplicate.wav';
import shutter from '../../../assets/sounds/shutter.wav';

const SOUND_ASSETS = { chirp, beep, chime, duplicate, shutter };

export type SoundName = keyof typeof SOUND_ASSETS;

interface PlayerEntry {
  pendingPlayer: Promise<SoundPlayer>;
  player?: SoundPlayer;
}

/** Holds one player per sound. No call throws or rejects; a player that fails is replaced at its next use. */
export function createSoundBank(loadSound: FeedbackServices['loadSound']) {
  const entries = new Map<SoundName, PlayerEntry>();

  function releaseEntry(entry: PlayerEntry, name: SoundName): void {
    if (entries.get(name) !== entry) return;
    entries.delete(name);
    entry.pendingPlayer.then((player) => player.release()).catch(() => undefined);
  }

  function loadEntry(name: SoundName): PlayerEntry {
    const existingEntry = entries.get(name);
    if (existingEntry) return existingEntry;
    const entry: PlayerEntry = { pendingPlayer: loadSound(SOUND_ASSETS[name]) };
    entries.set(name, entry);
    entry.pendingPlayer.then(
      (player) => (entry.player = player),
      () => releaseEntry(entry, name),
    );
    return entry;
  }

  return {
    preloadSound: (name: SoundName): void => void loadEntry(name),
    async playSound(name: SoundName, volume: number): Promise<void> {
      const entry = loadEntry(name);
      try {
        await (entry.player ?? (await entry.pendingPlayer)).play(volume);
      } catch {
        releaseEntry(entry, name);
      }
    },
    releaseSounds: (): void => entries.forEach(releaseEntry),
  };
}
