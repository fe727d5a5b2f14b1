import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

/**
 * Keeps the height that it had when it mounted, because a change moves the buttons of a bottom sheet. Content
 * that arrives later is not shown, and content that is removed leaves its space.
 */
export function StableArea({ children }: PropsWithChildren) {
  const [hadInitialContent] = useState(!!children);
  const [height, setHeight] = useState(0);
  if (!hadInitialContent) return null;
  if (!children) return height > 0 && <View style={{ height }} />;
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}
