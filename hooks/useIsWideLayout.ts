import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/config/theme';

const WIDE_LAYOUT_MIN_HEIGHT = 500;

/** True on tablets and desktops. A phone in landscape keeps its layout, and so its state. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH && height >= WIDE_LAYOUT_MIN_HEIGHT;
}
