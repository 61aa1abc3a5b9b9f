import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALES } from '@/constants/theme';

/** True where the phone's text size needs the room of a decorative icon or of a second column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALES.compact;
}
