import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './theme';

/** Returns the factor by which `Text` is enlarged, for lengths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
