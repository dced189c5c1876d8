import {useState} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStableCallback} from '../useStableCallback';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

/**
 * Follows a sheet's position through the returned `animatedIndex`.
 *
 * `onSlideOut` covers the cases in which BottomSheet leaves the screen without
 * calling `onClose`: a drag to the bottom edge, and a change of snap point
 * during the closing animation, such as when the keyboard hides.
 */
export function useSheetTransition(onSlideOut: () => void) {
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const [isOpening, setIsOpening] = useState(true);
  const handleSlideOut = useStableCallback(onSlideOut);

  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      // A rotation can move the index from open to closed in one step, and back.
      const wasSliding =
        previousIndex !== null &&
        previousIndex > CLOSED_INDEX &&
        previousIndex < OPEN_INDEX;
      if (isOpening && index === OPEN_INDEX) {
        scheduleOnRN(setIsOpening, false);
      } else if (!isOpening && wasSliding && index === CLOSED_INDEX) {
        scheduleOnRN(handleSlideOut);
      }
    },
    [isOpening, handleSlideOut],
  );

  return {animatedIndex, isOpening};
}
