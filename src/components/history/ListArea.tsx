import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Unmounts its children while it has no width, as under another screen in a browser. A FlashList would then
 * measure its rows at zero height and render all of them. Mount it before the list, so that it is measured first.
 */
export function ListArea({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  const [hasWidth, setHasWidth] = useState(true);
  return (
    <View style={style} onLayout={({ nativeEvent }) => setHasWidth(nativeEvent.layout.width > 0)}>
      {hasWidth && children}
    </View>
  );
}
