import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLandscape } from '@/hooks';

import type { Size } from '../domain/images';

const SENSOR_ASPECT_RATIO = 4 / 3;

/** The largest box with the sensor's proportions, so that the preview shows the whole photo. */
export function ViewfinderFrame({ children }: { children: ReactNode }) {
  const [area, setArea] = useState<Size>(useWindowDimensions());
  const aspectRatio = useIsLandscape() ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO;
  const width = Math.min(area.width, area.height * aspectRatio);
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      <View style={{ width, height: width / aspectRatio }}>{children}</View>
    </View>
  );
}
