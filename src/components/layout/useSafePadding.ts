import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns a style that adds the left, right and (optionally) bottom safe-area insets to a padding. */
export function useSafePadding(
  horizontalPadding: number,
  verticalPadding: number,
  reachesBottom = true,
) {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: verticalPadding,
    paddingLeft: horizontalPadding + insets.left,
    paddingRight: horizontalPadding + insets.right,
    paddingBottom: reachesBottom
      ? Math.max(verticalPadding, insets.bottom)
      : verticalPadding,
  };
}
