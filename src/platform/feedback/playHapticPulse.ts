import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Settings } from '@/domain/settings';

export function playHapticPulse(strength: Settings['vibrationStrength']): Promise<void> {
  return impactAsync(strength === 'strong' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light);
}
