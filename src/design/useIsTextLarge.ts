import { useWindowDimensions } from 'react-native';

/** From this text size, half of a phone's width holds only a word or two on each line. */
const MIN_LARGE_FONT_SCALE = 1.3;

/** Returns whether the system's text size calls for one column instead of two. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
