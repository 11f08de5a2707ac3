import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

type Props = { uri: string; fit: 'cover' | 'contain'; recyclingKey?: string };

/** Fills its parent. The disk cache is off, because it would keep a plaintext copy. */
export function FileImage({ uri, fit, recyclingKey }: Props) {
  return (
    <Image
      source={{ uri }}
      alt=""
      accessibilityLabel=""
      // A whole photo can be zoomed, which needs more pixels than its view has.
      allowDownscaling={fit === 'cover'}
      cachePolicy="none"
      contentFit={fit}
      recyclingKey={recyclingKey}
      style={StyleSheet.absoluteFill}
    />
  );
}
