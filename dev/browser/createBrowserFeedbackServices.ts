import { playHapticPulse } from '@/platform/feedback/playHapticPulse';
import type { FeedbackServices } from '@/platform/feedback/types';
import { Asset } from 'expo-asset';

export function createBrowserFeedbackServices(): FeedbackServices {
  return {
    // expo-audio drops the promise of play(), which turns an autoplay refusal into an unhandled rejection.
    async loadSound(assetId) {
      const sourceUrl = URL.createObjectURL(await (await fetch(Asset.fromModule(assetId).uri)).blob());
      const audio = new Audio(sourceUrl);
      return {
        play: (volume) => Object.assign(audio, { volume, currentTime: 0 }).play(),
        release() {
          audio.removeAttribute('src');
          audio.load();
          URL.revokeObjectURL(sourceUrl);
        },
      };
    },
    // Browsers log an error for a vibration before the first user gesture.
    playHapticPulse: async (strength) =>
      navigator.userActivation.hasBeenActive ? playHapticPulse(strength) : undefined,
  };
}
