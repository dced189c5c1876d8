import {act, renderHook} from '@testing-library/react-native';
import {useSheetTransition} from '../../src/components/overlay/useSheetTransition';

beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask']}));
afterEach(() => jest.useRealTimers());

function renderTransition() {
  const onSlideOut = jest.fn();
  const {result} = renderHook(() => useSheetTransition(onSlideOut));

  async function moveThrough(...indexes) {
    for (const index of indexes) {
      // Starts the reaction that the previous render scheduled.
      await act(() => jest.runAllTimersAsync());
      await act(async () => result.current.sheetProps.animatedIndex.set(index));
    }
  }

  return {result, onSlideOut, moveThrough};
}

test('a sheet is opening while it is below its snap point', async () => {
  const {result, moveThrough} = renderTransition();

  await moveThrough(-0.5);

  expect(result.current.isOpening).toBe(true);
});

test('a sheet stays open during a later drag', async () => {
  const {result, moveThrough} = renderTransition();

  await moveThrough(-0.5, 0, -0.2);

  expect(result.current.isOpening).toBe(false);
});

test('a drag to the bottom edge slides out', async () => {
  const {onSlideOut, moveThrough} = renderTransition();

  await moveThrough(0, -0.5, -1);

  expect(onSlideOut).toHaveBeenCalled();
});

test('a closing animation that jumps to its end slides out', async () => {
  const {result, onSlideOut, moveThrough} = renderTransition();
  await moveThrough(0);

  act(() => result.current.sheetProps.onAnimate(0, -1));
  await moveThrough(-1);

  expect(onSlideOut).toHaveBeenCalled();
});

test('the jump of a rotation does not slide out', async () => {
  const {onSlideOut, moveThrough} = renderTransition();

  await moveThrough(0, -1, 0);

  expect(onSlideOut).not.toHaveBeenCalled();
});
