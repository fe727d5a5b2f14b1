import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundPlayer } from './types';

export async function loadDeviceSound(assetId: number): Promise<SoundPlayer> {
  // This mode obeys the silent switch and takes no audio focus, so other apps keep their volume.
  await setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
  // Without keepAudioSessionActive, iOS deactivates the session after each cue and the next one starts late.
  const player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
  let playCount = 0;
  let rewoundPlayCount = 0;

  async function rewindPlayer(): Promise<void> {
    const currentPlayCount = playCount;
    // ExoPlayer resumes after a seek unless it is paused, which would bypass the silent mode check in play().
    player.pause();
    await player.seekTo(0, 0, 0);
    rewoundPlayCount = currentPlayCount;
  }

  // Rewinding ahead lets the next cue start synchronously. After a failure, play() rewinds again.
  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish && !player.playing) rewindPlayer().catch(() => undefined);
  });

  return {
    async play(volume) {
      if (rewoundPlayCount !== playCount) await rewindPlayer();
      playCount += 1;
      player.volume = volume;
      player.play();
    },
    release() {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}
