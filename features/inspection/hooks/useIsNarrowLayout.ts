import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** True on the smallest phones, where three labelled controls do not fit on one line. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width < REGULAR_LAYOUT_MIN_WIDTH;
}
