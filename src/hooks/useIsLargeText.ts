import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True at text sizes where a row needs its whole width for its text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
