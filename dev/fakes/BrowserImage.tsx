import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { ImageProps } from '../../src/services/image/types';

/** A browser's image sends no headers, so the preview fetches a protected picture first. */
export function BrowserImage({ uri, headers, resizeMode, onError }: ImageProps) {
  const authorization = headers?.Authorization;
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (authorization) {
      fetch(uri, { headers: { Authorization: authorization } })
        .then(async response => setObjectUrl(URL.createObjectURL(await response.blob())))
        .catch(() => reportError());
    }
  }, [uri, authorization]);

  const source = { uri: authorization ? objectUrl : uri };
  return <Image source={source} resizeMode={resizeMode} onError={onError} style={StyleSheet.absoluteFill} />;
}
