import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface JpegImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  base64: string;
}

/** Never cached: the disk cache would keep a copy that redaction and deletion do not reach. */
export function JpegImage({ base64, ...imageProps }: JpegImageProps): ReactElement {
  return (
    <Image
      {...imageProps}
      source={{ uri: `data:image/jpeg;base64,${base64}` }}
      cachePolicy="none"
    />
  );
}
