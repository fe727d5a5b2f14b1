import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/geometry';

/** Measures a view through its `onLayout`, less `inset` on every side. The size is null until it is measured. */
export function useLayoutSize(inset: number): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const storeSize = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const width = layout.width - 2 * inset;
    const height = layout.height - 2 * inset;
    if (width > 0 && height > 0) setSize({ width, height });
  };
  return [size, storeSize];
}
