import {useCallback, useEffect, useRef} from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
} from 'react-native';
import {spacing} from '../theme/metrics';

/**
 * Returns `ScrollView` props that bring the focused input into view once the
 * keyboard has shrunk the viewport. iOS does not do so for a multiline input.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({offsetY: 0, height: 0});

  const revealFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    const nativeScrollView = scrollView?.getNativeScrollRef();
    if (!scrollView || !nativeScrollView) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, top, _width, height) => {
        const offsetY = Math.min(
          top,
          top + height + spacing.xl - viewport.current.height,
        );
        if (offsetY > viewport.current.offsetY) {
          scrollView.scrollTo({y: offsetY});
        }
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onLayout({nativeEvent}: LayoutChangeEvent) {
      viewport.current.height = nativeEvent.layout.height;
      // On Android the viewport shrinks only after `keyboardDidShow`.
      if (Keyboard.isVisible()) {
        revealFocusedInput();
      }
    },
    onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
      viewport.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
