/** Supplies the React Native APIs that the app and its libraries call and react-native-web lacks. */
import {Appearance, BackHandler, TextInput} from 'react-native';

const MAX_TAP_DISTANCE = 12;

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Escape acts as Android's back button, after an input has handled the key. */
function emulateBackButton() {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  window.addEventListener(
    'keyup',
    ({key, timeStamp}) => {
      if (key === 'Escape') {
        [...listeners].findLast(listener =>
          listener({type: 'hardwareBackPress', timeStamp}),
        );
      }
    },
    {capture: true},
  );
}

/** A browser scrolls even a clipped view to reveal a focused input; a phone does not. */
function pinClippedViews() {
  document.addEventListener(
    'scroll',
    ({target}) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflowY === 'hidden'
      ) {
        target.scrollTop = 0;
      }
    },
    {capture: true},
  );
}

/** A mouse drag ends in a click; a finger's swipe does not end in a tap. */
function suppressClickAfterDrag() {
  let pressPoint = {x: 0, y: 0};
  document.addEventListener('pointerdown', ({x, y}) => (pressPoint = {x, y}), {
    capture: true,
  });
  document.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.hypot(event.x - pressPoint.x, event.y - pressPoint.y) >
          MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}

/** Adds the focused input's getter, and each input's selection and node methods. */
function addTextInputMethods() {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
  for (const {prototype} of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      setSelection: prototype.setSelectionRange,
      getScrollableNode() {
        return this;
      },
    });
  }
}

export function fillReactNativeWebGaps(): void {
  Appearance.setColorScheme = scheme => {
    document.documentElement.style.colorScheme =
      scheme === 'unspecified' ? 'light dark' : scheme;
  };
  addTextInputMethods();
  emulateBackButton();
  pinClippedViews();
  suppressClickAfterDrag();
}
