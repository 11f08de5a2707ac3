import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/context';

/** Fills its parent, which must clip its overflow. */
export function PrimaryGradient() {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette.primaryStart, palette.primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
