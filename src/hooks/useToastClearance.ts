import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {ReserveToastClearanceContext} from '../context/ToastClearanceContext';

/** Keeps toasts `height` above the bottom edge while the caller is mounted and its screen, if any, is focused. */
export function useToastClearance(height: number): void {
  const reserveClearance = useContext(ReserveToastClearanceContext);
  // `useFocusEffect` throws outside a screen, where a sheet can render.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    let releaseClearance: (() => void) | undefined;
    function updateClearance() {
      releaseClearance?.();
      const isFocused = navigation?.isFocused() ?? true;
      releaseClearance = isFocused ? reserveClearance(height) : undefined;
    }
    updateClearance();
    const removeFocusListener = navigation?.addListener(
      'focus',
      updateClearance,
    );
    const removeBlurListener = navigation?.addListener('blur', () =>
      releaseClearance?.(),
    );
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      releaseClearance?.();
    };
  }, [height, navigation, reserveClearance]);
}

/** Returns the `onLayout` of a view that sits `bottomOffset` above the bottom edge and that toasts must not cover. */
export function useMeasuredToastClearance(bottomOffset = 0) {
  const [height, setHeight] = useState(0);
  useToastClearance(bottomOffset + height);

  return (event: LayoutChangeEvent) =>
    setHeight(event.nativeEvent.layout.height);
}
