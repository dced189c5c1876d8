import {useState} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStableCallback} from '../useStableCallback';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

/**
 * Follows a BottomSheet's position through the returned `sheetProps`.
 *
 * `onSlideOut` must be idempotent, because it has two sources. The library
 * omits `onClose` after a drag to the bottom edge, and when the snap point
 * changes during the closing animation, as it does when the keyboard hides.
 */
export function useSheetTransition(onSlideOut: () => void) {
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const [phase, setPhase] = useState<'opening' | 'open' | 'closing'>('opening');
  const handleSlideOut = useStableCallback(onSlideOut);

  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      if (phase === 'opening') {
        if (index === OPEN_INDEX) {
          scheduleOnRN(setPhase, 'open');
        }
        return;
      }
      // A rotation can move the index from open to closed in one step, and back.
      const wasSliding =
        previousIndex !== null &&
        previousIndex > CLOSED_INDEX &&
        previousIndex < OPEN_INDEX;
      if (index === CLOSED_INDEX && (wasSliding || phase === 'closing')) {
        scheduleOnRN(handleSlideOut);
      }
    },
    [phase, handleSlideOut],
  );

  const handleAnimate = useStableCallback(
    (_fromIndex: number, toIndex: number) => {
      if (toIndex === CLOSED_INDEX) {
        setPhase('closing');
      }
    },
  );

  return {
    isOpening: phase === 'opening',
    sheetProps: {
      animatedIndex,
      onAnimate: handleAnimate,
      onClose: handleSlideOut,
    },
  };
}
