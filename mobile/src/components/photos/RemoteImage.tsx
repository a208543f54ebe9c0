import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useAdapters } from '../../services/adapters/AdaptersContext';
import { createAuthorizationHeaders } from '../../services/api/client';
import { useSessionStore } from '../../store/session';

type RemoteImageProps = Omit<ImageProps, 'source'> & {
  /** A path on the API, such as `/uploads/<id>`. */
  url: string;
};

/** Draws an image that the API serves to authorized users. Without `accessibilityLabel` it is decorative. */
export function RemoteImage({ url, accessibilityLabel = '', ...imageProps }: RemoteImageProps) {
  const { apiUrl } = useAdapters();
  const token = useSessionStore((state) => state.token);
  const source = useMemo(
    () => ({ uri: `${apiUrl}${url}`, headers: createAuthorizationHeaders(token) }),
    [apiUrl, url, token],
  );
  return (
    <Image
      source={source}
      recyclingKey={url}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      {...imageProps}
    />
  );
}
