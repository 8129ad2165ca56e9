import {renderHook} from '@testing-library/react-native';
import {Keyboard, TextInput} from 'react-native';
import {useFocusedInputScroll} from '../../src/hooks/useFocusedInputScroll';
import {spacing} from '../../src/theme/metrics';

const INPUT_TOP = 500;
const INPUT_HEIGHT = 100;
const VIEWPORT_HEIGHT = 400;

afterEach(() => jest.restoreAllMocks());

function shrinkViewport({isKeyboardVisible}) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) =>
      onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT),
  });
  const scrollView = {getNativeScrollRef: () => ({}), scrollTo: jest.fn()};
  const {ref, onLayout} = renderHook(useFocusedInputScroll).result.current;
  ref.current = scrollView;

  onLayout({nativeEvent: {layout: {height: VIEWPORT_HEIGHT}}});
  return scrollView;
}

test('a viewport that shrinks after the keyboard opened scrolls to the focused input', () => {
  const expected = {y: INPUT_TOP + INPUT_HEIGHT + spacing.xl - VIEWPORT_HEIGHT};

  const {scrollTo} = shrinkViewport({isKeyboardVisible: true});

  expect(scrollTo.mock.calls).toEqual([[expected]]);
});

test('a viewport that shrinks without a keyboard keeps its offset', () => {
  const {scrollTo} = shrinkViewport({isKeyboardVisible: false});

  expect(scrollTo).not.toHaveBeenCalled();
});
