import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** Text that screen readers speak when it appears or changes. iOS has no live regions, so it is announced there. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(Platform.OS === 'ios' ? props.children : '');
  return <Text aria-live="polite" {...props} />;
}
