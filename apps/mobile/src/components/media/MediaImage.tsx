import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { resolveServerUrl } from '@/lib/api/server-url';
import { useTokenStore } from '@/lib/stores/session';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  url: string;
  alt: string;
  isThumbnail?: boolean;
  /** Sends the bearer token and skips the cache, for inquiry images and hidden photos. */
  isPrivate?: boolean;
}

export function MediaImage({ url, isThumbnail, isPrivate, ...imageProps }: MediaImageProps) {
  const token = useTokenStore((state) => (isPrivate ? state.token : null));
  const uri = resolveServerUrl(isThumbnail ? toThumbnailUrl(url) : url);
  const source = useMemo(
    () => ({ uri, headers: token === null ? undefined : { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  return (
    <Image
      source={source}
      recyclingKey={uri}
      accessibilityLabel={imageProps.alt}
      cachePolicy={isPrivate ? 'none' : 'disk'}
      {...imageProps}
    />
  );
}
