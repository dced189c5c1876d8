import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_TABLET_WIDTH = 600;
const MAX_SHORT_HEIGHT = 480;
const MAX_REGULAR_FONT_SCALE = 1.3;

export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    /** Between the left and right safe-area insets. */
    width: width - insets.left - insets.right,
    height,
    fontScale,
    /** Everything except a phone in portrait. */
    isWide: width >= MIN_TABLET_WIDTH || width > height,
    /** A phone in landscape. */
    isShort: height <= MAX_SHORT_HEIGHT,
    isLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
