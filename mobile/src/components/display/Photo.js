import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServerUrl } from '../../api/useServerUrl';

/** Fills its parent with the cached image at `url`, which may be a path on the server. */
export function Photo({ url }) {
  const getServerUrl = useServerUrl();

  return (
    <Image
      source={{ uri: getServerUrl(url) }}
      recyclingKey={url}
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}
