import {useRef} from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Room below the input for its hint, error or suggestions. */
const MAX_BOTTOM_MARGIN = 56;

/** Scrolls the focused input into view when the keyboard resizes a scroll view, and no further. */
export function useFocusedInputScroll<
  Scroller extends Pick<ScrollView, 'scrollTo'>,
>() {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);

  function handleViewportLayout(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const margin = Math.min(
          MAX_BOTTOM_MARGIN,
          Math.max(0, viewportHeight - height),
        );
        scrollRef.current?.scrollTo({
          y: Math.max(0, y + height + margin - viewportHeight),
          animated: false,
        });
      },
    );
  }

  return {scrollRef, contentRef, handleViewportLayout};
}
