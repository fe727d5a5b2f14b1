import { Image, type ImageProps } from 'expo-image';

import { rotateSize } from '@/domain/documents/pageGeometry';
import type { Size } from '@/domain/geometry';

interface RotatedImageProps extends Pick<ImageProps, 'allowDownscaling' | 'onLoad'> {
  uri: string;
  /** The size after rotation, which is also the parent's. */
  size: Size;
  /** Clockwise, a multiple of 90. */
  degrees: number;
}

/** A decorative page image. It bypasses the image cache, which would keep copies of deleted pages. */
export function RotatedImage({ uri, size, degrees, ...props }: RotatedImageProps) {
  const { width, height } = rotateSize(size, degrees);
  return (
    <Image
      {...props}
      source={{ uri }}
      accessibilityLabel=""
      loading="eager"
      cachePolicy="none"
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ rotate: `${degrees}deg` }],
      }}
    />
  );
}
